import { router } from 'expo-router';
import { useCancelJobMutation, useEndJobMutation, useReopenJobMutation } from '@/context/desk-api';
import { useNow } from '@/hooks/useNow';
import Button, { ButtonRow, WIDE } from '../Button';
import { useConfirm } from '../Confirm';

/** What a coordinator can do to a job. */
export default function DeskActions({ job }) {
  const confirm = useConfirm();
  const now = useNow();
  const [cancel] = useCancelJobMutation();
  const [reopen] = useReopenJobMutation();
  const [end] = useEndJobMutation();

  const name = job.teacher?.name;
  const booked = ['assigned', 'completed'].includes(job.status);
  const over = job.ends_at <= now;

  async function ask(act, question) {
    const started = booked && job.starts_at <= new Date().toISOString();
    const warning = started && {
      message: `This job has started. If you go on, ${name ?? 'its teacher'} cannot send a timesheet for it.`,
      instead: over ? undefined : 'End it now instead',
    };
    const answer = await confirm({ ...question, ...warning });
    if (answer) await (answer === 'instead' ? end : act)({ id: job.id }).unwrap();
  }
  const askCancel = () =>
    ask(cancel, {
      title: 'Cancel this job?',
      message: name ? `${name} will be told.` : 'It will leave every teacher’s list.',
      yes: 'Yes, cancel it',
    });
  const askReopen = () =>
    ask(reopen, {
      title: 'Reopen this job?',
      message: name
        ? `${name} will be released and told. It will go to the others who match.`
        : 'It will go to the teachers who match.',
      yes: 'Yes, reopen it',
    });
  const openForm = (params) => router.push({ pathname: '/job-form', params });

  const action = { look: 'plain', style: WIDE };
  return (
    <ButtonRow>
      {job.status !== 'cancelled' && (
        <Button {...action} icon="create-outline" title="Edit" onPress={() => openForm({ edit: job.id })} />
      )}
      <Button {...action} icon="copy-outline" title="Duplicate" onPress={() => openForm({ copy: job.id })} />
      {job.status !== 'open' && !over && (
        <Button {...action} online icon="refresh" title="Reopen" onPress={askReopen} />
      )}
      {job.status !== 'cancelled' && <Button {...action} online icon="close" title="Cancel job" onPress={askCancel} />}
    </ButtonRow>
  );
}
