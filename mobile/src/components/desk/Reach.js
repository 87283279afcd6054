import { StyleSheet } from 'react-native';
import { useReachGroupInfiniteQuery, useReachQuery } from '@/context/desk-api';
import { ring, spokenPhone } from '@/helpers/links';
import { palette } from '@/helpers/theme';
import Card from '../Card';
import EmptyState from '../EmptyState';
import Loaded from '../Loaded';
import PagedList from '../PagedList';
import Row, { Wrap } from '../Row';
import Sheet from '../Sheet';
import { useSheet } from '../SheetHost';
import Text from '../Text';
import Touchable from '../Touchable';

const GROUPS = {
  matched: ['Matched', 'The job suits them, as it is now.'],
  not_reached: ['Not reached', 'No alert or email has got to them.'],
  emailed: ['Emailed', 'They were sent the job by email.'],
  delivered: ['Delivered', 'A device of theirs has shown the alert.'],
  opened: ['Opened', 'They have looked at the job.'],
  rejected: ['Rejected', 'They said no, in the app or to a coordinator.'],
  booked: ['Already booked', 'They hold another job at this time.'],
};

function GroupSheet({ id, group, onClose }) {
  const [title, meaning] = GROUPS[group];
  return (
    <Sheet tall title={title} onClose={onClose}>
      <PagedList
        query={useReachGroupInfiniteQuery({ id, group })}
        header={<Text muted>{meaning}</Text>}
        empty={<EmptyState icon="people-outline" title="Nobody now" />}
        renderItem={({ item: { name, phone, reason } }) => (
          <Row
            title={name}
            detail={[phone && spokenPhone(phone), reason].filter(Boolean).join(' · ')}
            {...(phone && { role: 'link', end: 'call', onPress: () => ring(phone) })}
          />
        )}
      />
    </Sheet>
  );
}

/** How far the news of a job has got, kept up to date by the live channel. Each count opens its names. */
export default function Reach({ job }) {
  const query = useReachQuery(job.id);
  const show = useSheet();
  return (
    <Card title="Reach">
      <Loaded query={query}>
        {(reach) => (
          <Wrap>
            {Object.entries(GROUPS).map(([group, [title]]) => (
              <Touchable
                key={group}
                label={`${title}: ${reach[group]}`}
                style={styles.count}
                onPress={() => show((close) => <GroupSheet id={job.id} group={group} onClose={close} />)}
              >
                <Text kind="heading" role={undefined} aria-level={undefined} color={palette.leafDeep}>
                  {reach[group]}
                </Text>
                <Text kind="small">{title}</Text>
              </Touchable>
            ))}
          </Wrap>
        )}
      </Loaded>
    </Card>
  );
}

const styles = StyleSheet.create({
  count: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: 8,
    paddingHorizontal: 4,
    borderRadius: 12,
    backgroundColor: palette.mist,
  },
});
