import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { showProblem } from '@/context/toast';
import Button from '../Button';
import Notice from '../Notice';
import Sheet from '../Sheet';

/**
 * A sheet of choices over `actions`, each `{title, look?, run}`. It closes on success, or to show a job that has
 * moved on. After any other failure it stays, choices kept, for another try.
 */
export default function ActionSheet({ title, actions, onClose, children }) {
  const dispatch = useDispatch();
  const [problem, setProblem] = useState();
  function fail(error) {
    if (error.status !== 409) return setProblem(error.message);
    dispatch(showProblem(error));
    return onClose();
  }
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      {problem && <Notice tone="bad" title={problem} />}
      {actions.map(({ run, ...button }) => (
        <Button key={button.title} guard online {...button} onPress={() => run().then(onClose, fail)} />
      ))}
    </Sheet>
  );
}
