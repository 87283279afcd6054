import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { api } from '@/context/api';
import { pushService } from '@/push/service';

const SHOWN_AT = { '/availability': 'Availability', '/preferences': 'Profile', '/settings': 'Me' };

/**
 * Shows a teacher what a coordinator, or another device, does to their calendar, preferences and account. The event for
 * that also goes to a thousand phones when a job changes, so only the record that is on the screen is fetched.
 */
export function useOwnRecords() {
  const dispatch = useDispatch();
  const tag = SHOWN_AT[usePathname()];
  useEffect(() => {
    if (!tag) return undefined;
    const refresh = () => dispatch(api.util.invalidateTags([tag]));
    // The other two screens fetch theirs on each return.
    if (tag === 'Me') refresh();
    return pushService.onEvent((name) => name === 'jobs:changed' && refresh());
  }, [tag, dispatch]);
}
