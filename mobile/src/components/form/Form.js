import { randomUUID } from 'expo-crypto';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { FormikProvider, setIn, useFormikContext } from 'formik';
import { use, useLayoutEffect, useRef, useState } from 'react';
import { check } from '@rules/fields';
import { differences, pick } from '@/helpers/merging';
import { problemOf } from '@/helpers/problems';
import { readAlike } from '@/hooks/useDraft';
import Button from '../Button';
import { DISCARD, useConfirm } from '../Confirm';
import { Refetch } from '../Loaded';
import Notice from '../Notice';
import { NotSentLine } from '../NotSent';
import { useHoldSheet } from '../Sheet';
import { firstMessage } from './Field';
import { useWork } from './pending';
import TheirChanges from './TheirChanges';
import { useEdits } from './useEdits';

const nested = (fields = {}) => Object.entries(fields).reduce((all, [path, message]) => setIn(all, path, message), {});

const STAMPS = ['version', 'revision'];
const seenIn = (record) =>
  pick(
    record,
    STAMPS.filter((name) => record[name]),
  );

/** Whether the record has moved on only by something outside the form, such as an upload, or to just what was typed. */
function isHarmless(schema, { was, now, typed }) {
  const names = differences(was, now);
  const agreed = readAlike(schema, typed, now) ? Object.keys(schema.fields) : [];
  return names.length > 0 && names.every((name) => [...STAMPS, ...agreed].includes(name));
}

/**
 * The one way to edit. `initialValues` is the server's copy, and may change while the form is open. `labels` names the
 * values whose changes elsewhere are shown, as a title or as `[title, (record) => words]`. With `draft`, what is typed
 * is kept on the device under that key until the server has it.
 *
 * `onSubmit(clean, {typed, base, headers})` gets the values as `schema` cleans them, with the version or revision that
 * the person saw. `headers` make a repeated create harmless. It returns false if it chose to send nothing. If it
 * rejects, the messages go to their fields and what was typed stays.
 */
export default function Form({ schema, initialValues, onSubmit, draft, labels, children }) {
  const refetch = use(Refetch);
  const [key, setKey] = useState(randomUUID);
  const work = useWork();
  const present = useRef(initialValues);
  useLayoutEffect(() => void (present.current = initialValues));

  const edits = useEdits({
    schema,
    draft,
    present: initialValues,
    validate: (values) => nested(check(schema, values).fields),
    onSubmit: submit,
  });

  async function submit(typed, helpers, base = edits.base) {
    helpers.setStatus(undefined);
    const clean = { ...check(schema, typed).value, ...seenIn(base) };
    const sending = async () => onSubmit(clean, { ...helpers, typed, base, headers: { 'Idempotency-Key': key } });
    const { sent, problem } = await sending().then(
      (result) => ({ sent: result !== false }),
      (error) => ({ problem: problemOf(error) }),
    );
    if (sent) {
      edits.markSaved(typed);
      setKey(randomUUID());
    }
    if (!problem) return;

    if (problem.status === 409 && refetch) {
      // It throws if the screen has gone.
      await Promise.resolve()
        .then(refetch)
        .then(work.drawn, () => {});
      const now = present.current;
      if (problem.code === 'changed' && isHarmless(schema, { was: base, now, typed }))
        return submit(typed, helpers, now);
    }
    helpers.setErrors(nested(problem.fields));
    helpers.setStatus(problem.fields ? undefined : problem.message);
    problem.answered?.then(() => helpers.setStatus(undefined));
  }

  useHoldSheet(edits.dirty);
  const form = { ...edits, ...work, labels };
  return <FormikProvider value={form}>{typeof children === 'function' ? children(form) : children}</FormikProvider>;
}

/** Why the last try failed. The field at fault may have scrolled out of sight, so its message is repeated here. */
function FormProblem() {
  const { status, errors, submitCount } = useFormikContext();
  const message = (submitCount > 0 && firstMessage(errors)) || status;
  return message ? <Notice tone="bad" title={message} /> : null;
}

/** The form's button, under all that should be known before pressing it. */
export function Submit({ guard, ...props }) {
  const { submitForm, isSubmitting, settle, setStatus, dirty, draft, discard, theirs, base } = useFormikContext();
  const news = theirs.filter((name) => !STAMPS.includes(name));
  const submit = () => settle().then(submitForm, (error) => setStatus(problemOf(error).message));
  return (
    <>
      {Boolean(draft) && dirty && <NotSentLine onDiscard={discard} />}
      <TheirChanges />
      <FormProblem />
      <Button
        online
        busy={isSubmitting}
        guard={news.length ? JSON.stringify(pick(base, news)) : guard}
        onPress={submit}
        {...props}
      />
    </>
  );
}

/** While there is `unsaved` work, asks before a way back throws it away. */
export function useLeaveGuard(unsaved, onDiscard) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(unsaved, async ({ data }) => {
    if (!(await confirm(DISCARD))) return;
    onDiscard?.();
    navigation.dispatch(data.action);
  });
}

export function LeaveGuard() {
  const { dirty, isSubmitting } = useFormikContext();
  useLeaveGuard(dirty && !isSubmitting);
  return null;
}
