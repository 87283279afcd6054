import SettingsScreen from '@/screens/account/SettingsScreen';

export default function Settings() {
  return <SettingsScreen home />;
}
