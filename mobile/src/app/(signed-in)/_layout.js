import { Stack } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import Interlude from '@/components/Interlude';
import Loaded from '@/components/Loaded';
import SheetHost from '@/components/SheetHost';
import SideNav from '@/components/SideNav';
import { useMeQuery } from '@/context/account-api';
import { useAlertTaps } from '@/hooks/useAlertTaps';
import { useOfflineCopy } from '@/hooks/useOfflineCopy';
import { useRoleChanges } from '@/hooks/useRoleChanges';
import { useWide } from '@/hooks/useWide';

function OfflineCopy() {
  useOfflineCopy();
  return null;
}

// No route's name may start with "app": on the web, expo-router would cut that off as the base address, /app.
function Screens({ me: { role, has_profile, withdrawn } }) {
  useAlertTaps();
  useRoleChanges(role);
  const wide = useWide();
  const coordinator = role === 'coordinator';
  const teaching = role === 'teacher' && has_profile;
  const hasTaught = has_profile || Boolean(withdrawn);
  const openTo = {
    index: true,
    join: role === 'applicant',
    setup: role === 'teacher' && !has_profile,
    '(tabs)': coordinator || teaching,
    account: !coordinator && !teaching,
    worked: role === 'applicant' && hasTaught,
    'job/[id]': coordinator || hasTaught,
    'timesheet/[id]': hasTaught,
    'feedback/[id]': hasTaught,
    'school/[id]': coordinator || teaching,
    'review/[id]': coordinator,
    'teacher/[id]': coordinator,
    'teacher-profile/[id]': coordinator,
    'teacher-days/[id]': coordinator,
    'hours/index': coordinator,
    'hours/[id]': coordinator,
    holidays: coordinator,
    import: coordinator,
    'pay/index': coordinator,
    'pay/[id]': coordinator,
    'job-form': coordinator,
    'school-form': coordinator,
  };
  return (
    <SheetHost>
      {teaching && <OfflineCopy />}
      <View style={styles.across}>
        {wide && <SideNav />}
        <View style={styles.rest}>
          <Stack screenOptions={{ headerShown: false }}>
            {Object.entries(openTo).map(([name, guard]) => (
              <Stack.Protected key={name} guard={guard}>
                <Stack.Screen name={name} />
              </Stack.Protected>
            ))}
          </Stack>
        </View>
      </View>
    </SheetHost>
  );
}

export default function SignedInLayout() {
  const query = useMeQuery();
  if (query.data) return <Screens me={query.data} />;
  return (
    <Interlude>
      <Loaded query={query} />
    </Interlude>
  );
}

const styles = StyleSheet.create({
  across: { flex: 1, flexDirection: 'row' },
  rest: { flex: 1 },
});
