import { router } from 'expo-router';
import { useState } from 'react';
import { LIMITS } from '@rules/limits';
import { addDays, formatDate, londonDate } from '@rules/time';
import { useTeachersInfiniteQuery } from '@/context/people-api';
import { spokenPhone } from '@/helpers/links';
import { useNow } from '@/hooks/useNow';
import { useSearch } from '@/hooks/useSettled';
import { Filter } from '../Chip';
import DateSheet from '../desk/DateSheet';
import EmptyState from '../EmptyState';
import { SearchBox } from '../form/TextField';
import ListItem, { Cell } from '../ListItem';
import PagedList from '../PagedList';
import { Wrap } from '../Row';
import Tag from '../Tag';
import Text from '../Text';
import { reachOf } from './alerts';

const FREE = { full: 'Free all day', am: 'Free AM', pm: 'Free PM' };

function renderTeacher({ item: { user_id, name, phone, email, alerts, free } }) {
  const { tone, title } = reachOf(alerts);
  return (
    <ListItem onPress={() => router.push(`/teacher/${user_id}`)}>
      <Cell>
        <Text kind="strong">{name ?? email}</Text>
      </Cell>
      <Cell share={1.5}>
        <Text kind="small" muted>
          {[phone && spokenPhone(phone), email].filter(Boolean).join(' · ')}
        </Text>
      </Cell>
      <Cell>
        {Boolean(free) && <Tag tone="news">{FREE[free]}</Tag>}
        <Tag tone={tone} icon="notifications-outline">
          {title}
        </Tag>
      </Cell>
    </ListItem>
  );
}

export default function TeacherList({ header }) {
  const { search, ...typing } = useSearch();
  const [date, setDate] = useState();
  const [signedOut, setSignedOut] = useState(false);
  const [choosing, setChoosing] = useState(false);
  const today = londonDate(useNow());
  const filtered = search || date || signedOut;

  return (
    <>
      <PagedList
        query={useTeachersInfiniteQuery({ search, date, free: Boolean(date), signed_out: signedOut })}
        header={
          <>
            {header}
            <SearchBox label="Search teachers" {...typing} />
            <Wrap>
              <Filter
                title={`Free on ${date ? formatDate(date) : 'a date'}`}
                chosen={Boolean(date)}
                onPress={() => (date ? setDate(undefined) : setChoosing(true))}
              />
              <Filter title="Signed out" chosen={signedOut} onPress={() => setSignedOut(!signedOut)} />
            </Wrap>
          </>
        }
        empty={
          <EmptyState
            icon="people-outline"
            title={filtered ? 'No teachers match' : 'No teachers yet'}
            detail={filtered ? 'Try another spelling, or clear a filter.' : 'Approve an application to add one.'}
          />
        }
        renderItem={renderTeacher}
      />
      {choosing && (
        <DateSheet
          title="Who is free on which day?"
          marked={today}
          allowed={(day) => day >= today && day <= addDays(today, LIMITS.calendarDays)}
          onPick={setDate}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
