import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { teacherDecisionForm } from '@rules/forms';
import { formatInstant } from '@rules/time';
import { useDecideOnTeacherMutation, usePauseMutation, useUnpauseMutation } from '@/context/people-api';
import { showDone } from '@/context/toast';
import { palette } from '@/helpers/theme';
import Button from '../Button';
import { useConfirm } from '../Confirm';
import NoteSheet from '../form/NoteSheet';
import Notice from '../Notice';
import Row from '../Row';
import { REINSTATE, WITHDRAW } from './Decisions';

// Pausing, withdrawing and restoring, from a teacher's page.

export function Paused({ teacher: { user_id: id, name, revision, paused_at, paused_by_name } }) {
  const dispatch = useDispatch();
  const [unpause] = useUnpauseMutation();
  async function resume() {
    await unpause({ id, revision }).unwrap();
    dispatch(showDone('Pause ended', `${name} is offered jobs again.`));
  }
  const detail = `By ${paused_by_name ?? 'a former coordinator'}, ${formatInstant(paused_at)}. They get no offers, and cannot be booked.`;
  return (
    <Notice icon="pause" title="Paused" detail={detail}>
      <Button small guard online look="plain" title="End the pause" onPress={resume} />
    </Notice>
  );
}

export function PauseRow({ teacher: { user_id: id, name, revision } }) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const [pause] = usePauseMutation();
  async function ask() {
    const message =
      'Their offers stop at once, and they cannot be booked. Their bookings stay, marked for you to look at. They are not told.';
    if (!(await confirm({ title: `Pause ${name}?`, message, yes: 'Pause them' }))) return;
    await pause({ id, revision }).unwrap();
    dispatch(showDone('Offers stopped', name));
  }
  return <Row icon="pause" title="Pause" detail="Stop their offers while you look into something" onPress={ask} />;
}

export function ApprovalRow({ teacher: { user_id: id, name, status, revision } }) {
  const dispatch = useDispatch();
  const [decide] = useDecideOnTeacherMutation();
  // Kept from when the sheet opened, so that a colleague's withdrawal cannot turn it into Restore.
  const [chosen, setChosen] = useState(null);
  const [choice, icon, color] =
    status === 'approved' ? [WITHDRAW, 'ban', palette.redDeep] : [REINSTATE, 'checkmark-circle'];

  async function submit(decision) {
    await decide({ ...decision, id, revision }).unwrap();
    dispatch(showDone('Decision sent', name));
  }

  return (
    <>
      <Row icon={icon} color={color} title={choice.title} onPress={() => setChosen(choice)} />
      {chosen && (
        <NoteSheet
          {...chosen}
          schema={teacherDecisionForm}
          fixed={{ status: chosen.status }}
          onSubmit={submit}
          onClose={() => setChosen(null)}
        />
      )}
    </>
  );
}
