import { ring, spokenPhone } from '@/helpers/links';
import Button, { ButtonRow, WIDE } from '../Button';
import { useSheet } from '../SheetHost';
import QuerySheet from './QuerySheet';
import { useDecide } from './useDecide';

/** What a coordinator can do about a day: ring for its timesheet, or decide on it. */
export default function DayActions({ day, small, onApproved }) {
  const show = useSheet();
  const decide = useDecide(day);
  const { id, version, status, teacher_phone: phone } = day;

  if (!id) {
    if (status !== 'missing' || !phone) return null;
    return <Button small={small} look="plain" icon="call" title={spokenPhone(phone)} onPress={() => ring(phone)} />;
  }
  return (
    <ButtonRow>
      <Button
        online
        small={small}
        look="plain"
        title={status === 'approved' ? 'Take back' : 'Query'}
        onPress={() => show((close) => <QuerySheet day={day} onClose={close} />)}
      />
      {status !== 'approved' && (
        <Button
          online
          small={small}
          guard={`${id} ${version}`}
          title="Approve"
          style={WIDE}
          onPress={() => decide({ status: 'approved', version }).then(onApproved)}
        />
      )}
    </ButtonRow>
  );
}
