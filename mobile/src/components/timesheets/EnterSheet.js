import { useDispatch } from 'react-redux';
import { timesheetFormOn } from '@rules/forms';
import { timesOf } from '@rules/wording';
import { useCorrectTimesheetMutation, useEnterTimesheetMutation } from '@/context/timesheet-api';
import { showDone } from '@/context/toast';
import Form from '../form/Form';
import Sheet from '../Sheet';
import Text from '../Text';
import ClaimFields, { CLAIM_LABELS, claimValuesOf } from './ClaimFields';
import { useLatestDay } from './useLatestDay';
import { whoseOf } from './wording';

/** Enters or corrects the timesheet of a teacher who has rung it in. */
export default function EnterSheet({ day: listed, onClose }) {
  const dispatch = useDispatch();
  const [enter] = useEnterTimesheetMutation();
  const [correct] = useCorrectTimesheetMutation();
  const day = useLatestDay(listed);
  const schema = timesheetFormOn(day.job.date);

  async function submit(values) {
    const { hours } = await (values.version ? correct : enter)({ ...values, id: day.id, job_id: day.job_id }).unwrap();
    dispatch(showDone('Timesheet ready to approve', whoseOf({ ...day, hours })));
    onClose();
  }

  return (
    <Sheet title={day.id ? 'Correct this timesheet' : 'Enter a timesheet'} onClose={onClose}>
      <Text>{`${whoseOf(day)}\nBooked ${timesOf(day.job)}. The teacher will be told.`}</Text>
      <Form schema={schema} initialValues={claimValuesOf(day.job, day)} labels={CLAIM_LABELS} onSubmit={submit}>
        <ClaimFields schema={schema} action="Save timesheet" />
      </Form>
    </Sheet>
  );
}
