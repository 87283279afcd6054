import { useLocalSearchParams } from 'expo-router';
import { useDispatch } from 'react-redux';
import { feedbackForm } from '@rules/forms';
import Button, { IconButton } from '@/components/Button';
import Card from '@/components/Card';
import Field, { useFormField } from '@/components/form/Field';
import Form, { Submit } from '@/components/form/Form';
import TextField from '@/components/form/TextField';
import Loaded from '@/components/Loaded';
import Notice from '@/components/Notice';
import { Wrap } from '@/components/Row';
import Screen, { Body } from '@/components/Screen';
import { feedbackDraft, isWorked, useBackToHistory } from '@/components/timesheets/paperwork';
import { useLeaveFeedbackMutation } from '@/context/timesheet-api';
import { showDone } from '@/context/toast';
import { palette } from '@/helpers/theme';
import { useTeacherJob } from '@/hooks/useTeacherJob';

function Stars() {
  const { value, error, set } = useFormField('rating');
  return (
    <Field label="Rating" error={error}>
      <Wrap role="radiogroup" aria-label="Rating">
        {[1, 2, 3, 4, 5].map((stars) => (
          <IconButton
            key={stars}
            role="radio"
            aria-checked={stars === value}
            label={`${stars} of 5 stars`}
            icon={stars <= value ? 'star' : 'star-outline'}
            color={palette.violet}
            onPress={() => set(stars)}
          />
        ))}
      </Wrap>
    </Field>
  );
}

function FeedbackForm({ job }) {
  const dispatch = useDispatch();
  const [leave] = useLeaveFeedbackMutation();
  const done = useBackToHistory();
  if (!isWorked(job)) return <Notice title="Feedback is for a job that you have finished" />;
  if (job.has_feedback) return <Notice tone="good" title="You have left feedback for this job" />;

  async function submit(values) {
    await leave({ ...values, job_id: job.id }).unwrap();
    dispatch(showDone('Feedback sent'));
    done();
  }

  return (
    <Form
      schema={feedbackForm}
      initialValues={{ rating: null, comment: '' }}
      draft={feedbackDraft(job.id)}
      onSubmit={submit}
    >
      <Card title={`How did it go at ${job.school.name}?`}>
        <Stars />
        <TextField name="comment" label="Comment (optional)" hint="Only coordinators see this." multiline />
      </Card>
      <Submit guard title="Send feedback" />
      <Button look="plain" title="Skip" onPress={done} />
    </Form>
  );
}

export default function FeedbackScreen() {
  const query = useTeacherJob(useLocalSearchParams().id);
  return (
    <Screen title="Feedback">
      <Body>
        <Loaded query={query}>{(job) => <FeedbackForm job={job} />}</Loaded>
      </Body>
    </Screen>
  );
}
