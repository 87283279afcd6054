import { router } from 'expo-router';
import { formatInstant } from '@rules/time';
import { IconButton } from '@/components/Button';
import Card from '@/components/Card';
import EmptyState from '@/components/EmptyState';
import { STANDINGS } from '@/components/jobs/states';
import PagedList from '@/components/PagedList';
import Row, { Wrap } from '@/components/Row';
import Screen from '@/components/Screen';
import Tag from '@/components/Tag';
import Text from '@/components/Text';
import {
  useNotificationsInfiniteQuery,
  useOpenNotificationMutation,
  useReadAllNotificationsMutation,
} from '@/context/inbox-api';
import { destinationOf } from '@/helpers/destinations';

const ICONS = {
  match: 'briefcase',
  cancelled: 'close-circle',
  changed: 'create',
  released: 'exit',
  application: 'document-text',
  timesheet: 'time',
};

function Item({ record }) {
  const [markOpened] = useOpenNotificationMutation();
  const [standing, tone] = STANDINGS[record.job?.state] ?? [];
  function open() {
    markOpened({ id: record.id });
    router.navigate(destinationOf(record));
  }
  return (
    <Card onPress={open}>
      <Row icon={ICONS[record.kind] ?? 'notifications'} title={record.title} detail={record.body} />
      <Wrap>
        {!record.read && <Tag tone="news">New</Tag>}
        {standing && <Tag tone={tone}>{standing}</Tag>}
        <Text kind="small" muted>
          {formatInstant(record.sent_at, 'D MMM, HH:mm')}
        </Text>
      </Wrap>
    </Card>
  );
}

export default function NotificationsScreen() {
  const [readAll] = useReadAllNotificationsMutation();
  return (
    <Screen
      title="Notifications"
      actions={<IconButton icon="checkmark-done" label="Mark all as read" onPress={() => readAll().unwrap()} />}
    >
      <PagedList
        query={useNotificationsInfiniteQuery()}
        empty={
          <EmptyState
            icon="notifications-outline"
            title="No notifications yet"
            detail="Each alert that you are sent is kept here."
          />
        }
        renderItem={({ item }) => <Item record={item} />}
      />
    </Screen>
  );
}
