import { clearanceOf } from '@rules/checks';
import { londonDate } from '@rules/time';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import Row from '../Row';

/** All that a teacher sees of their checks. */
export default function OwnClearance() {
  const { role, cleared_until } = useMe();
  const { words } = clearanceOf(cleared_until, londonDate(useNow()));
  if (role !== 'teacher' || !cleared_until) return null;
  return (
    <Row icon="shield-checkmark" title={words} detail="To take jobs after that day, ask your coordinator to renew it" />
  );
}
