import PreferencesScreen from '@/screens/teacher/PreferencesScreen';

export default function Setup() {
  return <PreferencesScreen setup />;
}
