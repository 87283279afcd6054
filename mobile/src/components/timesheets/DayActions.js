import { hasClaim, isSettled } from '@rules/claims';
import { ring, spokenPhone } from '@/helpers/links';
import Button, { ButtonRow, WIDE } from '../Button';
import { useSheet } from '../SheetHost';
import DecisionSheet from './DecisionSheet';
import EnterSheet from './EnterSheet';
import { useDecide } from './useDecide';

/** What a coordinator can do about a finished day. The rarer things are offered only with `all`. */
export default function DayActions({ day, small, all, onApproved }) {
  const show = useSheet();
  const decide = useDecide(day);
  const { id, version, status, teacher_phone: phone } = day;
  if (status === 'upcoming') return null;

  const open = !isSettled(status);
  const opening = (title, Opened, props) => (
    <Button
      online
      small={small}
      look="plain"
      title={title}
      onPress={() => show((close) => <Opened day={day} onClose={close} {...props} />)}
    />
  );
  return (
    <ButtonRow>
      {Boolean(!id && phone) && (
        <Button small={small} look="plain" icon="call" title={spokenPhone(phone)} onPress={() => ring(phone)} />
      )}
      {id && opening(open ? 'Query' : 'Take back', DecisionSheet, { status: 'queried' })}
      {open && hasClaim(day) && (
        <Button
          online
          small={small}
          guard={`${id} ${version}`}
          title="Approve"
          style={WIDE}
          onPress={() => decide({ status: 'approved', version }).then(onApproved)}
        />
      )}
      {all && open && day.user_id && opening(hasClaim(day) ? 'Correct times' : 'Enter times', EnterSheet)}
      {all && status !== 'not_worked' && opening('Not worked', DecisionSheet, { status: 'not_worked' })}
    </ButtonRow>
  );
}
