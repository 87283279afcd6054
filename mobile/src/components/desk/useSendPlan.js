import { useUploadPlanMutation } from '@/context/desk-api';

/**
 * Gives the step before saving a job, so that none goes out without its lesson plan. It uploads a `plan` that has just
 * been picked and resolves to its id, or rejects with the message for its field.
 */
export function useSendPlan() {
  const [upload] = useUploadPlanMutation();
  return async (plan) => {
    if (!plan?.uri) return undefined;
    const { data, error } = await upload({ file: plan });
    if (error?.fields) throw { fields: { plan: `${plan.name} cannot be used. ${error.message}` } };
    if (error)
      throw error.status ? error : new Error('The lesson plan could not be sent. Check your signal and try again');
    return data.plan_id;
  };
}
