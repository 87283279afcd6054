import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { draftDropped } from '@/context/drafts';
import { APPLICATION_DRAFT } from '@/context/people-api';
import { useMe } from '@/hooks/useMe';

/** Goes back to a screen that is already open, where a redirect would put a second copy on top of it. */
function ReturnTo({ href }) {
  useFocusEffect(useCallback(() => router.dismissTo(href), [href]));
  return null;
}

export default function StartScreen() {
  const dispatch = useDispatch();
  const { role, has_profile } = useMe();
  // Once approved, nobody has an application to send changes to.
  useEffect(() => {
    if (role === 'teacher') dispatch(draftDropped(APPLICATION_DRAFT));
  }, [role, dispatch]);

  if (role === 'applicant') return <ReturnTo href="/join" />;
  return <ReturnTo href={role === 'teacher' && !has_profile ? '/setup' : '/jobs'} />;
}
