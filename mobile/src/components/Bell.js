import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useUnreadQuery } from '@/context/inbox-api';
import { palette } from '@/helpers/theme';
import { IconButton } from './Button';
import Text from './Text';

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
      {unread > 0 && (
        <View style={styles.badge}>
          <Text kind="smallStrong" color={palette.paper} allowFontScaling={false} style={styles.count}>
            {count}
          </Text>
        </View>
      )}
    </IconButton>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 20,
    paddingHorizontal: 5,
    borderRadius: 10,
    backgroundColor: palette.red,
  },
  count: { fontSize: 12, lineHeight: 20, textAlign: 'center' },
});
