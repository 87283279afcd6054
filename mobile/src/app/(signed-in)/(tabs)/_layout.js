import { Tabs } from 'expo-router/js-tabs';
import TabBar from '@/components/TabBar';
import { useMe } from '@/hooks/useMe';

const TABS = [
  { name: 'my-jobs', title: 'My jobs', icon: 'checkmark-circle', only: 'teacher' },
  { name: 'availability', title: 'Availability', icon: 'calendar', only: 'teacher' },
  { name: 'queue', title: 'Applications', icon: 'people', only: 'coordinator' },
  { name: 'schools', title: 'Schools', icon: 'school', only: 'coordinator' },
  { name: 'jobs', title: 'Jobs', icon: 'briefcase' },
  { name: 'preferences', title: 'Preferences', icon: 'options', only: 'teacher' },
  { name: 'timesheets', title: 'Timesheets', icon: 'time', only: 'coordinator' },
  { name: 'settings', title: 'Settings', icon: 'settings' },
];

export default function TabsLayout() {
  const { role } = useMe();
  return (
    <Tabs
      initialRouteName="jobs"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name, only = role, ...options }) => (
        <Tabs.Protected key={name} guard={only === role}>
          <Tabs.Screen name={name} options={options} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
