import { useMe } from '@/hooks/useMe';
import { coordinatorScreen } from '@/screens/on-demand';
import MatchedJobsScreen from '@/screens/teacher/MatchedJobsScreen';

const DeskJobsScreen = coordinatorScreen('DeskJobsScreen');

export default function Jobs() {
  return useMe().role === 'coordinator' ? <DeskJobsScreen /> : <MatchedJobsScreen />;
}
