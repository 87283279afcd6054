import { router } from 'expo-router';
import { timesheetForm } from '@rules/forms';
import { timesheetDraft } from '@/context/drafts';
import { useUnsent } from '@/hooks/useDraft';
import { useMe } from '@/hooks/useMe';

// What a teacher's timesheet and feedback screens and cards share.

export const feedbackDraft = (jobId) => `feedback-${jobId}`;

export const isWorked = (job) => job.state === 'yours' && job.status === 'completed';

export const useUnsentTimesheet = (job) => useUnsent(timesheetDraft(job.id), timesheetForm, job.timesheet);

export function useBackToHistory() {
  const pathname = useMe().role === 'teacher' ? '/my-jobs' : '/worked';
  return () => router.dismissTo({ pathname, params: { segment: 'history' } });
}
