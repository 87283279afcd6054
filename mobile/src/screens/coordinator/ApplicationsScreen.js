import { router } from 'expo-router';
import { useState } from 'react';
import { APPLICATION_STATUSES, QUALIFICATIONS } from '@rules/catalogue';
import { formatInstant } from '@rules/time';
import Card from '@/components/Card';
import EmptyState from '@/components/EmptyState';
import { Chips } from '@/components/form/ChipsField';
import { SearchBox } from '@/components/form/TextField';
import PagedList from '@/components/PagedList';
import Row, { Wrap } from '@/components/Row';
import Screen from '@/components/Screen';
import Tag from '@/components/Tag';
import Text from '@/components/Text';
import { APPLICATION_TONES } from '@/components/Timeline';
import { useApplicationsInfiniteQuery } from '@/context/people-api';
import { useSearch } from '@/hooks/useSettled';

const FILTERS = [
  ['waiting', 'Waiting'],
  ...['info_needed', 'approved', 'rejected'].map((status) => [status, APPLICATION_STATUSES[status]]),
];

const renderApplication = ({ item }) => (
  <Card onPress={() => router.push(`/review/${item.id}`)}>
    <Row
      icon="person"
      title={item.legal_name ?? item.email}
      detail={[QUALIFICATIONS[item.qualification], ...item.subjects].filter(Boolean).join(' · ')}
    />
    <Wrap>
      <Tag tone={APPLICATION_TONES[item.status]}>{APPLICATION_STATUSES[item.status]}</Tag>
      <Text kind="small" muted>{`Sent ${formatInstant(item.submitted_at, 'D MMM YYYY')}`}</Text>
    </Wrap>
  </Card>
);

export default function ApplicationsScreen() {
  const { search, ...typing } = useSearch();
  const [status, setStatus] = useState('waiting');
  return (
    <Screen home title="Applications">
      <PagedList
        query={useApplicationsInfiniteQuery({ status, search })}
        header={
          <>
            <SearchBox label="Search by name" {...typing} />
            <Chips label="Status" options={FILTERS} value={status} onChange={setStatus} />
          </>
        }
        empty={
          <EmptyState
            icon="people-outline"
            title="No applications here"
            detail={search ? 'Try another status or spelling.' : 'New ones appear under Waiting, oldest first.'}
          />
        }
        renderItem={renderApplication}
      />
    </Screen>
  );
}
