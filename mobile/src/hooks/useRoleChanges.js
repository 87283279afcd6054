import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

/** Someone who is approved, or whose approval is withdrawn, starts again from their new first screen. */
export function useRoleChanges(role) {
  const last = useRef(role);
  useEffect(() => {
    if (last.current === role) return;
    last.current = role;
    if (router.canDismiss()) router.dismissAll();
    router.replace('/');
  }, [role]);
}
