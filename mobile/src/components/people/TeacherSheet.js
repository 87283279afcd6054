import { StyleSheet } from 'react-native';
import { useTeachersInfiniteQuery } from '@/context/people-api';
import { spokenPhone } from '@/helpers/links';
import { useSearch } from '@/hooks/useSettled';
import Card from '../Card';
import EmptyState from '../EmptyState';
import { SearchBox } from '../form/TextField';
import PagedList from '../PagedList';
import Row, { Wrap } from '../Row';
import Sheet from '../Sheet';
import Tag from '../Tag';
import { MISFITS, rulesOut } from './misfits';

function Fit({ misfits }) {
  if (!misfits.length) return <Tag tone="good">Fits</Tag>;
  return (
    <Wrap>
      {misfits.map((misfit) => (
        <Tag key={misfit} tone={rulesOut(misfit) ? 'bad' : 'warn'}>
          {MISFITS[misfit]}
        </Tag>
      ))}
    </Wrap>
  );
}

function Candidate({ teacher, onPick }) {
  const { name, email, phone, travel_min, misfits } = teacher;
  const detail = [phone && spokenPhone(phone), misfits ? travel_min && `${travel_min} min away` : email];
  return (
    <Card onPress={misfits?.some(rulesOut) ? undefined : () => onPick(teacher)}>
      <Row icon="person" title={name ?? email} detail={detail.filter(Boolean).join(' · ')} />
      {misfits && <Fit misfits={misfits} />}
    </Card>
  );
}

/** Picks a teacher. When `filters` name a job or a draft of one, the best fit is first. `onPick` must close it. */
export default function TeacherSheet({ title, filters, onPick, onClose }) {
  const { search, ...typing } = useSearch();
  return (
    <Sheet tall title={title} onClose={onClose}>
      <PagedList
        style={styles.list}
        query={useTeachersInfiniteQuery({ ...filters, search })}
        header={<SearchBox label="Search teachers" {...typing} />}
        empty={
          <EmptyState
            icon="people-outline"
            title={search ? 'No teacher has that name' : 'No teachers yet'}
            detail={search ? 'Try one word of it.' : 'Approve an application in People first.'}
          />
        }
        renderItem={({ item }) => <Candidate teacher={item} onPick={onPick} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { gap: 12 } });
