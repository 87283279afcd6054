import { useSelector } from 'react-redux';
import { isOnOffer } from '@rules/catalogue';
import { londonDate } from '@rules/time';
import { isRun } from '@rules/wording';
import { selectListedJob } from '@/context/board';
import { useJobQuery } from '@/context/teacher-api';
import { useNow } from './useNow';

/** A run on offer goes on after the day that it is listed by. */
export const isOver = (job, now) => job.ends_at <= now && !(isRun(job) && job.days.at(-1).date >= londonDate(now));

/** A job as the clock has it now: a saved copy cannot know that it has ended. */
export function asOf(job, now) {
  if (job.ends_at > now) return job;
  if (job.status === 'assigned') return { ...job, status: 'completed' };
  return isOnOffer(job) && isOver(job, now) ? { ...job, state: 'expired' } : job;
}

/** The query for one job. Until the server answers, or if it cannot, the job is taken from a saved list. */
export function useTeacherJob(id) {
  const query = useJobQuery(id);
  const now = useNow();
  const listed = useSelector(
    (state) => selectListedJob(state, id),
    (a, b) => a?.revision === b?.revision && a?.version === b?.version && a?.state === b?.state,
  );
  const closed = useSelector((state) => state.board.news[id]?.closed);

  const job = query.error?.status === 404 ? undefined : (query.currentData ?? listed);
  const overtaken = closed && isOnOffer(job);
  return { ...query, currentData: job && asOf(overtaken ? { ...job, state: closed } : job, now) };
}
