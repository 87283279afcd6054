import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useBookTeacherMutation } from '@/context/desk-api';
import { showDone } from '@/context/toast';
import Notice from '../Notice';
import Text from '../Text';
import Toggle from '../Toggle';
import ActionSheet from './ActionSheet';
import { scopeOf } from './WhichDays';

// Booking a teacher. A reason is `{words, blocks}`: one way in which they do not fit the job.

export const listReasons = (reasons) => reasons.map(({ words }) => `• ${words}`).join('\n');

export function Misfit({ name, reasons = [], refusal }) {
  if (!reasons.length) return null;
  const tone = refusal || reasons.some((reason) => reason.blocks) ? 'bad' : 'warn';
  return (
    <Notice
      tone={tone}
      title={`${name} does not fit this job${refusal ? `. ${refusal}` : ''}`}
      detail={listReasons(reasons)}
    />
  );
}

export const AgreedOnPhone = (props) => (
  <Toggle title="They agreed on the phone" detail="So that nobody is asked to ring them" {...props} />
);

/** `job` is the copy that was on the screen. */
export function BookSheet({ job, teacher: { user_id, name, reasons }, onClose }) {
  const dispatch = useDispatch();
  const [book] = useBookTeacherMutation();
  const [told, setTold] = useState(false);

  async function run() {
    await book({ ...scopeOf(job), user_id, told }).unwrap();
    dispatch(showDone(`${name} is booked`));
  }

  const title = reasons?.length ? 'Book anyway' : 'Yes, book them';
  return (
    <ActionSheet title={`Book ${name}?`} job={job} actions={[{ title, run }]} onClose={onClose}>
      <Misfit name={name} reasons={reasons} />
      <Text>{job.unfilled ? 'They can then send a timesheet for it.' : 'They will be sent the details.'}</Text>
      {!job.unfilled && <AgreedOnPhone value={told} onChange={setTold} />}
    </ActionSheet>
  );
}
