import { feedbackForm } from '@rules/forms';
import Button, { IconButton } from '@/components/Button';
import Card from '@/components/Card';
import Field, { useFormField } from '@/components/form/Field';
import Form, { Submit } from '@/components/form/Form';
import TextField from '@/components/form/TextField';
import { Wrap } from '@/components/Row';
import { useLeaveFeedbackMutation } from '@/context/timesheet-api';
import { palette } from '@/helpers/theme';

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

export default function FeedbackForm({ job, onDone }) {
  const [leave] = useLeaveFeedbackMutation();
  const submit = (values) =>
    leave({ ...values, job_id: job.id })
      .unwrap()
      .then(onDone);
  return (
    <Form schema={feedbackForm} initialValues={{ rating: null, comment: '' }} onSubmit={submit}>
      <Card title={`How did it go at ${job.school.name}?`}>
        <Stars />
        <TextField name="comment" label="Comment (optional)" hint="Only coordinators see this." multiline />
      </Card>
      <Submit title="Send feedback" />
      <Button look="plain" title="Skip" onPress={onDone} />
    </Form>
  );
}
