import { useDispatch } from 'react-redux';
import { useCloseUnclaimedMutation, useDecideTimesheetMutation } from '@/context/timesheet-api';
import { showDone } from '@/context/toast';
import { whoseOf } from './wording';

const DONE = { approved: 'Timesheet approved', queried: 'Timesheet queried', not_worked: 'Marked as not worked' };

/** Gives the function that sends `{status, version, note?}` for this day, and says whose it was. */
export function useDecide(day) {
  const dispatch = useDispatch();
  const [decide] = useDecideTimesheetMutation();
  const [closeUnclaimed] = useCloseUnclaimedMutation();
  return async (decision) => {
    await (decision.version ? decide : closeUnclaimed)({ ...decision, id: day.id, job_id: day.job_id }).unwrap();
    dispatch(showDone(DONE[decision.status], whoseOf(decision.status === 'not_worked' ? { ...day, hours: 0 } : day)));
  };
}
