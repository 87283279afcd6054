import { useSelector } from 'react-redux';
import { selectMine } from '@/context/board';
import { useNow } from './useNow';
import { asOf } from './useTeacherJob';

/** One segment of My jobs. A job that ends while the app is open or offline moves across without the server. */
export function useMyJobs(segment) {
  const now = useNow();
  const segmentOf = (job) => (job.segment === 'upcoming' && job.ends_at <= now ? 'completed' : job.segment);
  const here = useSelector(selectMine).filter((job) => segmentOf(job) === segment);
  return [...new Map(here.map((job) => [job.id, asOf(job, now)])).values()];
}
