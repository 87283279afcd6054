import { useLocalSearchParams } from 'expo-router';
import { useMe } from '@/hooks/useMe';
import DeskJobScreen from '@/screens/coordinator/DeskJobScreen';
import JobScreen from '@/screens/teacher/JobScreen';

export default function Job() {
  const { id } = useLocalSearchParams();
  const Detail = useMe().role === 'coordinator' ? DeskJobScreen : JobScreen;
  return <Detail key={id} />;
}
