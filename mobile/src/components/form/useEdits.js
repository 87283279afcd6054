import { useFormik } from 'formik';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { draftChanged, draftDropped } from '@/context/drafts';
import { differences, isSame, merge, pick } from '@/helpers/merging';
import { holdWork } from '@/helpers/unsaved';
import { readAlike } from '@/hooks/useDraft';

/** The values to go on with, and the names of those that someone else changed, now that the server has `present`. */
function rebase(schema, { base, typed }, present) {
  const values = merge(base, typed, present);
  // As after a lost reply: the server now has what was typed, perhaps spelled its own way.
  const arrived =
    !isSame(base, present) &&
    differences(values, present).every((name) => name in schema.fields) &&
    readAlike(schema, values, present);
  if (arrived || isSame(values, present)) return { values: present, theirs: [] };
  return { values, theirs: differences(base, present).filter((name) => !isSame(typed[name], present[name])) };
}

/**
 * Formik's state, as edits to `present`, the server's copy. When that changes, what the person has not touched follows
 * it, what they typed stays, and `theirs` names what changed under them. With `draft`, the edits are kept on the device.
 */
export function useEdits({ schema, present, draft, ...options }) {
  const dispatch = useDispatch();
  const store = useStore();
  const [opening] = useState(() => {
    const kept = draft && store.getState().drafts[draft];
    if (!kept) return { values: present, theirs: [] };
    return {
      ...rebase(schema, { base: kept.base ?? present, typed: { ...(kept.base ?? present), ...kept.typed } }, present),
      restored: true,
    };
  });
  const formik = useFormik({ initialValues: opening.values, validateOnMount: Boolean(opening.restored), ...options });
  const { values, isSubmitting } = formik;

  // `base` is what the edits are measured from: the last copy `followed`, or what has been saved since.
  const [{ base, followed, theirs }, setCopy] = useState({ base: present, followed: present, theirs: opening.theirs });
  const dirty = !isSame(values, base);

  const follow = useEffectEvent(() => {
    const next = rebase(schema, { base, typed: values }, present);
    const news = next.theirs.filter((name) => !isSame(followed[name], present[name]));
    const settled = next.values === present;
    setCopy({ base: present, followed: present, theirs: settled ? [] : [...new Set([...theirs, ...news])] });
    if (settled) formik.resetForm({ values: present });
    else formik.setValues(next.values, false);
  });
  const behind = !isSubmitting && !isSame(followed, present);
  useLayoutEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- Formik's values cannot be set while drawing.
    if (behind) follow();
  }, [behind, present]);

  // An untouched form leaves alone a draft that another tab has started since.
  const drafted = useRef(opening.restored);
  useEffect(() => {
    if (!draft) return;
    if (dirty) dispatch(draftChanged({ key: draft, typed: values, base }));
    else if (drafted.current) dispatch(draftDropped(draft));
    drafted.current = dirty;
  }, [draft, dirty, values, base, dispatch]);

  useEffect(() => (dirty ? holdWork() : undefined), [dirty]);

  return {
    ...formik,
    dirty,
    base,
    initialValues: base,
    theirs: dirty ? theirs : [],
    draft,
    /** The server now has `sent`. Anything typed since is still an edit. */
    markSaved(sent = values) {
      setCopy((copy) => ({ ...copy, base: sent, theirs: [] }));
      // The form may be gone already.
      if (draft && isSame(store.getState().drafts[draft]?.typed, sent)) dispatch(draftDropped(draft));
    },
    takeTheirs: () => void formik.setValues({ ...values, ...pick(base, theirs) }),
    discard() {
      setCopy((copy) => ({ ...copy, theirs: [] }));
      formik.resetForm({ values: base });
    },
  };
}
