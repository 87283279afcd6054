import { useDispatch } from 'react-redux';
import { hoursOf } from '@rules/claims';
import { formatDate } from '@rules/time';
import { useDecideTimesheetMutation } from '@/context/timesheet-api';
import { showDone } from '@/context/toast';
import { nameOn } from './wording';

/** Gives the function that sends `{status, version, note?}` for this day's timesheet, and says whose it was. */
export function useDecide(day) {
  const dispatch = useDispatch();
  const [decide] = useDecideTimesheetMutation();
  return async (decision) => {
    await decide({ ...decision, id: day.id, job_id: day.job_id }).unwrap();
    const whose = [nameOn(day), formatDate(day.job.date), hoursOf(day.hours)].join(' · ');
    dispatch(showDone(`Timesheet ${decision.status}`, whose));
  };
}
