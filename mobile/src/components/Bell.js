import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useUnreadQuery } from '@/context/inbox-api';
import { palette } from '@/helpers/theme';
import { IconButton } from './Button';
import Count from './Count';

export default function Bell() {
  const unread = useUnreadQuery(undefined, { refetchOnMountOrArgChange: false }).data?.unread ?? 0;
  const count = unread > 99 ? '99+' : unread;
  return (
    <IconButton
      icon="notifications"
      color={palette.leafDeep}
      label={unread ? `Notifications, ${count} unread` : 'Notifications'}
      onPress={() => router.push('/notifications')}
    >
      <Count count={unread} style={styles.badge} />
    </IconButton>
  );
}

const styles = StyleSheet.create({ badge: { position: 'absolute', top: 2, right: 0, backgroundColor: palette.red } });
