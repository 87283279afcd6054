import { Redirect } from 'expo-router';
import { useMe } from '@/hooks/useMe';

export default function Start() {
  const { role, has_profile } = useMe();
  if (role === 'applicant') return <Redirect href="/join" />;
  return <Redirect href={role === 'teacher' && !has_profile ? '/setup' : '/jobs'} />;
}
