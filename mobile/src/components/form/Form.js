import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { FormikProvider, setIn, useFormik, useFormikContext } from 'formik';
import { useEffect, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { check } from '@rules/fields';
import { draftChanged, draftDropped } from '@/context/drafts';
import { problemOf } from '@/helpers/problems';
import Button from '../Button';
import { useConfirm } from '../Confirm';
import Notice from '../Notice';

const nested = (fields = {}) => Object.entries(fields).reduce((all, [path, message]) => setIn(all, path, message), {});

/**
 * A form checked by one of the schemas that the server uses. `onSubmit(clean, formik)` is given the cleaned values; if
 * it rejects, the messages go to their fields and what was typed stays. With `draft`, what is typed is kept on the
 * device under that key until it has been sent.
 */
export default function Form({ schema, initialValues, onSubmit, draft, children, ...options }) {
  const dispatch = useDispatch();
  const store = useStore();
  const [restored] = useState(() => draft && store.getState().drafts[draft]);

  const formik = useFormik({
    initialValues: { ...initialValues, ...restored },
    validate: (values) => nested(check(schema, values).fields),
    validateOnMount: Boolean(restored),
    async onSubmit(values, helpers) {
      helpers.setStatus(undefined);
      try {
        await onSubmit(check(schema, values).value, helpers);
        if (draft) dispatch(draftDropped(draft));
      } catch (error) {
        const { message, fields } = problemOf(error);
        helpers.setErrors(nested(fields));
        helpers.setStatus(fields ? undefined : message);
      }
    },
    ...options,
  });

  const { values, dirty } = formik;
  const [edited, setEdited] = useState(false);
  if (dirty && !edited) setEdited(true);
  useEffect(() => {
    if (draft && edited) dispatch(draftChanged({ key: draft, values }));
  }, [draft, edited, values, dispatch]);

  return <FormikProvider value={formik}>{typeof children === 'function' ? children(formik) : children}</FormikProvider>;
}

const firstMessage = (errors) =>
  typeof errors === 'string'
    ? errors
    : Object.values(errors ?? {})
        .map(firstMessage)
        .find(Boolean);

/** Why the last try failed. The field at fault may have scrolled out of sight, so its message is repeated here. */
function FormProblem() {
  const { status, errors, submitCount } = useFormikContext();
  const message = (submitCount > 0 && firstMessage(errors)) || status;
  return message ? <Notice tone="bad" title={message} /> : null;
}

export function Submit(props) {
  const { submitForm, isSubmitting } = useFormikContext();
  return (
    <>
      <FormProblem />
      <Button online busy={isSubmitting} onPress={submitForm} {...props} />
    </>
  );
}

/** Asks before a way back throws away what was typed. */
export function LeaveGuard() {
  const { dirty, isSubmitting } = useFormikContext();
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(dirty && !isSubmitting, async ({ data }) => {
    const question = {
      title: 'Discard your changes?',
      message: 'They have not been saved.',
      yes: 'Discard',
      no: 'Keep editing',
    };
    if (await confirm(question)) navigation.dispatch(data.action);
  });
  return null;
}
