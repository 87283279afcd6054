import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { check } from '@rules/fields';
import { draftChanged, draftDropped, selectDraft } from '@/context/drafts';
import { isSame } from '@/helpers/merging';

/** Like useState, but kept on the device under `key` until it is set to undefined. */
export function useDraft(key) {
  const dispatch = useDispatch();
  const set = (next) =>
    dispatch((_dispatch, getState) => {
      const typed = typeof next === 'function' ? next(selectDraft(getState(), key)) : next;
      dispatch(typed === undefined ? draftDropped(key) : draftChanged({ key, typed }));
    });
  return [useSelector((state) => selectDraft(state, key)), set];
}

/** Whether the server would store the same for both. */
export function readAlike(schema, a, b) {
  const [first, second] = [a, b].map((values) => check(schema, values).value);
  return Boolean(first && second) && isSame(first, second);
}

/** For a card: whether a form has a draft under `key`. The draft goes once `saved`, the server's copy, says the same. */
export function useUnsent(key, schema, saved) {
  const dispatch = useDispatch();
  const [typed] = useDraft(key);
  const arrived = Boolean(typed && saved) && readAlike(schema, typed, saved);
  useEffect(() => {
    if (arrived) dispatch(draftDropped(key));
  }, [arrived, key, dispatch]);
  return Boolean(typed) && !arrived;
}
