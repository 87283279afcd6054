import { useAttachPlanMutation, useRemovePlanMutation } from '@/context/desk-api';
import { outcomeOf } from './status';

/** Gives the step after saving a job: it makes `plan` the job's lesson plan, and resolves to the banner for both. */
export function useSavePlan() {
  const [attach] = useAttachPlanMutation();
  const [remove] = useRemovePlanMutation();
  return async (job, { plan, following }, title) => {
    const target = { id: job.id, params: { revision: job.revision, following } };
    let result;
    if (plan?.uri) result = await attach({ ...target, file: plan });
    else if (!plan && job.lesson_plan_path) result = await remove(target);

    if (!result?.error) return outcomeOf(job, title);
    const body = `${result.error.message}. Edit the job to try again.`;
    return { tone: 'warn', title: `${title}, but not its lesson plan`, body };
  };
}
