import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReachGroupInfiniteQuery, useReachQuery } from '@/context/desk-api';
import { ring, spokenPhone } from '@/helpers/links';
import { palette } from '@/helpers/theme';
import Card from '../Card';
import EmptyState from '../EmptyState';
import Loaded from '../Loaded';
import Notice from '../Notice';
import PagedList from '../PagedList';
import Row, { Wrap } from '../Row';
import Sheet from '../Sheet';
import Text from '../Text';

const COUNTS = { matched: 'Matched', delivered: 'Delivered', opened: 'Opened', rejected: 'Rejected' };
const GROUPS = {
  not_reached: { title: 'Not reached', icon: 'call', detail: 'No device of theirs has had the alert' },
  rejected: { title: 'Rejected', icon: 'close-circle', detail: 'With their reasons' },
  booked: { title: 'Already booked', icon: 'calendar', detail: 'They hold another job at this time' },
};

function GroupSheet({ id, group, onClose }) {
  return (
    <Sheet tall title={GROUPS[group].title} onClose={onClose}>
      <PagedList
        query={useReachGroupInfiniteQuery({ id, group })}
        empty={<EmptyState icon="people-outline" title="Nobody now" />}
        renderItem={({ item: { name, phone, reason } }) => (
          <Row
            role="link"
            end="call"
            title={name}
            detail={[spokenPhone(phone ?? ''), reason].filter(Boolean).join(' · ')}
            onPress={() => ring(phone)}
          />
        )}
      />
    </Sheet>
  );
}

/** How far the news of a job has got, kept up to date by the live channel. */
export default function Reach({ job }) {
  const query = useReachQuery(job.id);
  const [group, setGroup] = useState(null);
  return (
    <Card title="Reach">
      <Loaded query={query}>
        {(reach) => (
          <>
            {reach.matched === 0 && job.status === 'open' && (
              <Notice
                title="This job matches nobody"
                detail="It goes to a teacher as soon as their availability suits it. You can also change its details."
              />
            )}
            <Wrap>
              {Object.entries(COUNTS).map(([name, title]) => (
                <View key={name} accessible role="group" aria-label={`${title}: ${reach[name]}`} style={styles.count}>
                  <Text kind="heading" role={undefined} aria-level={undefined} color={palette.leafDeep}>
                    {reach[name]}
                  </Text>
                  <Text kind="small">{title}</Text>
                </View>
              ))}
            </Wrap>
            {Object.entries(GROUPS).map(
              ([name, row]) =>
                reach[name] > 0 && (
                  <Row key={name} {...row} title={`${row.title}: ${reach[name]}`} onPress={() => setGroup(name)} />
                ),
            )}
          </>
        )}
      </Loaded>
      {group && <GroupSheet id={job.id} group={group} onClose={() => setGroup(null)} />}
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
