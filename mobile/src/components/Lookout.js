import { PureComponent } from 'react';
import { survey, warnSince } from '@/helpers/aim';

/**
 * Compares where the controls are just before and just after each drawing in which `on` changes. There is one for the
 * store, the clock and each press. Add one for any other state that moves guarded controls unasked.
 *
 * It is a class because no hook runs just before React changes the screen.
 */
export default class Lookout extends PureComponent {
  getSnapshotBeforeUpdate() {
    return survey();
  }

  componentDidUpdate(_props, _state, before) {
    // By then, the controls that this drawing adds have all been counted.
    queueMicrotask(() => warnSince(before));
  }

  render() {
    return null;
  }
}
