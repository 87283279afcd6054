import { router } from 'expo-router';
import { useEffect } from 'react';
import { useDraft } from '@/hooks/useDraft';
import Button from '../Button';
import { feedbackDraft } from './paperwork';

/** The way to a worked job's feedback, until it has been left. */
export default function FeedbackButton({ job, ...props }) {
  const [draft, setDraft] = useDraft(feedbackDraft(job.id));
  const spent = Boolean(draft && job.has_feedback);
  useEffect(() => {
    if (spent) setDraft(undefined);
  }, [spent, setDraft]);

  if (job.has_feedback) return null;
  return (
    <Button
      look="plain"
      icon={draft ? 'create-outline' : 'star-outline'}
      title={draft ? 'Feedback: Not sent' : 'Leave feedback'}
      onPress={() => router.push(`/feedback/${job.id}`)}
      {...props}
    />
  );
}
