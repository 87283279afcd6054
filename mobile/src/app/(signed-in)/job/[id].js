import { useLocalSearchParams } from 'expo-router';
import { useMe } from '@/hooks/useMe';
import { coordinatorScreen } from '@/screens/on-demand';
import JobScreen from '@/screens/teacher/JobScreen';

const DeskJobScreen = coordinatorScreen('DeskJobScreen');

export default function Job() {
  const { id } = useLocalSearchParams();
  const Detail = useMe().role === 'coordinator' ? DeskJobScreen : JobScreen;
  return <Detail key={id} />;
}
