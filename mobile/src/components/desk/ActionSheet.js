import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { headlineOf } from '@rules/wording';
import { showProblem } from '@/context/toast';
import Button from '../Button';
import Notice from '../Notice';
import Sheet from '../Sheet';
import Text from '../Text';

/**
 * A sheet of choices about `job` over `actions`, each `{title, look?, run}`. It closes on success, or to show a job
 * that has moved on. After any other failure it stays, choices kept, for another try.
 */
export default function ActionSheet({ title, job, about = headlineOf(job), actions, onClose, children }) {
  const dispatch = useDispatch();
  const [problem, setProblem] = useState();
  function fail(error) {
    if (error.status !== 409) return setProblem(error.message);
    dispatch(showProblem(error));
    return onClose();
  }
  const footer = (
    <>
      {problem && <Notice tone="bad" title={problem} />}
      {actions.map(({ run, ...button }) => (
        <Button key={button.title} guard online {...button} onPress={() => run().then(onClose, fail)} />
      ))}
      <Button title="Go back" look="plain" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <Text kind="strong">{`${about}, at ${job.school.name}`}</Text>
      {children}
    </Sheet>
  );
}
