import { Tabs } from 'expo-router/js-tabs';
import TabBar from '@/components/TabBar';
import { useMe } from '@/hooks/useMe';
import { TABS } from '@/helpers/tabs';
import { useWide } from '@/hooks/useWide';

export default function TabsLayout() {
  const { role } = useMe();
  const wide = useWide();
  return (
    <Tabs
      initialRouteName="jobs"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => !wide && <TabBar {...props} />}
    >
      {TABS.map(({ name, title, only = role }) => (
        <Tabs.Protected key={name} guard={only === role}>
          <Tabs.Screen name={name} options={{ title }} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
