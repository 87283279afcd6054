import Tag from '../Tag';
import { NEEDS, stateOf, useUrgency } from './status';

/** What a job, or a day of a cover, needs or, if nothing, its state. */
export default function StatusTag({ job }) {
  const urgencyOf = useUrgency();
  const need = NEEDS[job.unsound ? 'unsound' : job.needs];
  const [words, tone] = need ? [need, urgencyOf(job)] : stateOf(job);
  return <Tag tone={tone}>{words}</Tag>;
}
