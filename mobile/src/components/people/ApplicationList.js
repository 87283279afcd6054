import { router } from 'expo-router';
import { useState } from 'react';
import { statusOf } from '@rules/applications';
import { APPLICATION_STATUSES, QUALIFICATIONS } from '@rules/catalogue';
import { formatInstant } from '@rules/time';
import { useApplicationsInfiniteQuery } from '@/context/people-api';
import { useSearch } from '@/hooks/useSettled';
import EmptyState from '../EmptyState';
import { Chips } from '../form/ChipsField';
import { SearchBox } from '../form/TextField';
import ListItem, { Cell } from '../ListItem';
import PagedList from '../PagedList';
import Tag from '../Tag';
import Text from '../Text';
import { APPLICATION_TONES } from '../Timeline';

const FILTERS = [
  ['waiting', 'Waiting'],
  ...['info_needed', 'approved', 'rejected'].map((status) => [status, APPLICATION_STATUSES[status]]),
];

const renderApplication = ({ item }) => (
  <ListItem onPress={() => router.push(`/review/${item.id}`)}>
    <Cell>
      <Text kind="strong">{item.legal_name ?? item.email}</Text>
    </Cell>
    <Cell share={1.5}>
      <Text kind="small" muted>
        {[QUALIFICATIONS[item.qualification], ...item.subjects].filter(Boolean).join(' · ')}
      </Text>
    </Cell>
    <Cell width={300}>
      <Tag tone={APPLICATION_TONES[item.status]}>{statusOf(item)}</Tag>
      <Text kind="small" muted>{`Sent ${formatInstant(item.submitted_at, 'D MMM YYYY')}`}</Text>
    </Cell>
  </ListItem>
);

export default function ApplicationList({ header }) {
  const { search, ...typing } = useSearch();
  const [status, setStatus] = useState('waiting');
  return (
    <PagedList
      query={useApplicationsInfiniteQuery({ status, search })}
      header={
        <>
          {header}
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
  );
}
