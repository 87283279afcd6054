import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SUBJECTS } from '@rules/catalogue';
import { LIMITS } from '@rules/limits';
import { TEACHER_GROUPS } from '@rules/profiles';
import { addDays, formatDate, londonDate } from '@rules/time';
import { useTeachersInfiniteQuery } from '@/context/people-api';
import { spokenPhone } from '@/helpers/links';
import { useNow } from '@/hooks/useNow';
import { useSearch } from '@/hooks/useSettled';
import Button from '../Button';
import { Filter } from '../Chip';
import DateSheet from '../desk/DateSheet';
import EmptyState from '../EmptyState';
import { optionsOf } from '../form/ChipsField';
import { SearchBox } from '../form/TextField';
import ListItem, { Cell } from '../ListItem';
import PagedList from '../PagedList';
import { Wrap } from '../Row';
import Tag from '../Tag';
import Text from '../Text';
import AddTeacherSheet from './AddTeacherSheet';
import ChoiceFilter from './ChoiceFilter';
import { InviteAll } from './Invitations';
import { tagsOf } from './standing';

const FREE = { full: 'Free all day', am: 'Free AM', pm: 'Free PM' };

function TeacherItem({ teacher, now }) {
  const { user_id, name, phone, email, free } = teacher;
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
      <Cell share={2}>
        <View style={styles.tags}>
          {Boolean(free) && <Tag tone="news">{FREE[free]}</Tag>}
          {tagsOf(teacher, now).map(({ tone, icon, title }) => (
            <Tag key={title} tone={tone} icon={icon}>
              {title}
            </Tag>
          ))}
        </View>
      </Cell>
    </ListItem>
  );
}

const setShow = (show) => router.setParams({ show });

function Actions() {
  const [adding, setAdding] = useState(false);
  return (
    <View style={styles.controls}>
      <Button small online look="accent" icon="add" title="Add a teacher" onPress={() => setAdding(true)} />
      <Button small online look="plain" title="Import" onPress={() => router.push('/import?kind=teachers')} />
      <InviteAll onList={() => setShow('not_signed_in')} />
      {adding && <AddTeacherSheet onClose={() => setAdding(false)} />}
    </View>
  );
}

export default function TeacherList({ header }) {
  const { search, ...typing } = useSearch();
  const [date, setDate] = useState();
  const [signedOut, setSignedOut] = useState(false);
  const [choosing, setChoosing] = useState(false);
  const [subject, setSubject] = useState();
  // The group is in the address, so that a notification can name it.
  const asked = useLocalSearchParams().show;
  const show = Object.keys(TEACHER_GROUPS).find((name) => name === asked);
  const now = useNow();
  const today = londonDate(now);
  const filtered = search || date || subject || show || signedOut;

  return (
    <>
      <PagedList
        query={useTeachersInfiniteQuery({ search, date, subject, show, free: Boolean(date), signed_out: signedOut })}
        header={
          <>
            {header}
            <SearchBox label="Search teachers" {...typing} />
            <Wrap spread>
              <View style={styles.controls}>
                <Filter
                  title={`Free on ${date ? formatDate(date) : 'a date'}`}
                  chosen={Boolean(date)}
                  onPress={() => (date ? setDate(undefined) : setChoosing(true))}
                />
                <ChoiceFilter label="Subject" options={optionsOf(SUBJECTS)} value={subject} onChange={setSubject} />
                <ChoiceFilter label="Status" options={optionsOf(TEACHER_GROUPS)} value={show} onChange={setShow} />
                <Filter title="Signed out" chosen={signedOut} onPress={() => setSignedOut(!signedOut)} />
              </View>
              <Actions />
            </Wrap>
          </>
        }
        empty={
          <EmptyState
            icon="people-outline"
            title={filtered ? 'No teachers match' : 'No teachers yet'}
            detail={
              filtered
                ? 'Try another spelling, or clear a filter.'
                : 'Add one, import a spreadsheet, or approve an application.'
            }
          />
        }
        renderItem={({ item }) => <TeacherItem teacher={item} now={now} />}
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

const wrapping = { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 };
const styles = StyleSheet.create({
  controls: { ...wrapping, gap: 8 },
  tags: { ...wrapping, gap: 4, paddingVertical: 3 },
});
