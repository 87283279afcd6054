import { useMe } from '@/hooks/useMe';
import DeskJobsScreen from '@/screens/coordinator/DeskJobsScreen';
import MatchedJobsScreen from '@/screens/teacher/MatchedJobsScreen';

export default function Jobs() {
  return useMe().role === 'coordinator' ? <DeskJobsScreen /> : <MatchedJobsScreen />;
}
