import { formatInstant } from '@rules/time';
import { IconButton } from '@/components/Button';
import Card from '@/components/Card';
import EmptyState from '@/components/EmptyState';
import { stateWordsOf } from '@/components/jobs/states';
import PagedList from '@/components/PagedList';
import Row, { Wrap } from '@/components/Row';
import Screen from '@/components/Screen';
import Tag from '@/components/Tag';
import Text from '@/components/Text';
import { itemsOf } from '@/context/api';
import {
  useNotificationsInfiniteQuery,
  useOpenNotificationMutation,
  useReadAllNotificationsMutation,
} from '@/context/inbox-api';
import { destinationOf, goTo } from '@/helpers/destinations';

const ICONS = {
  match: 'briefcase',
  booked: 'checkmark-circle',
  cancelled: 'close-circle',
  changed: 'create',
  released: 'exit',
  application: 'document-text',
  timesheet: 'time',
  availability: 'calendar',
  accepted: 'checkmark-circle',
  unfilled: 'alert-circle',
  applied: 'person-add',
  staffing: 'people',
};

function Item({ record }) {
  const [markOpened] = useOpenNotificationMutation();
  const [state, tone] = stateWordsOf(record.job) ?? [];
  function open() {
    markOpened({ id: record.id });
    goTo(destinationOf(record));
  }
  return (
    <Card onPress={open}>
      <Row icon={ICONS[record.kind] ?? 'notifications'} title={record.title} detail={record.body} />
      <Wrap>
        {!record.read && <Tag tone="news">New</Tag>}
        {state && <Tag tone={tone}>{state}</Tag>}
        <Text kind="small" muted>
          {formatInstant(record.sent_at, 'D MMM, HH:mm')}
        </Text>
      </Wrap>
    </Card>
  );
}

export default function NotificationsScreen() {
  const [readAll] = useReadAllNotificationsMutation();
  const query = useNotificationsInfiniteQuery();
  // One that has yet to reach this list stays unread.
  const [newest] = itemsOf(query.currentData);
  const markAll = () => readAll({ up_to: newest?.id }).unwrap();
  return (
    <Screen
      title="Notifications"
      actions={newest && <IconButton icon="checkmark-done" label="Mark all as read" onPress={markAll} />}
    >
      <PagedList
        query={query}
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
