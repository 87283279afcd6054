import { StyleSheet } from 'react-native';
import { itemsOf } from '@/context/api';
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

function Fit({ reasons }) {
  if (!reasons.length) return <Tag tone="good">Fits</Tag>;
  return (
    <Wrap>
      {reasons.map(({ code, words, blocks }) => (
        <Tag key={code} tone={blocks ? 'bad' : 'warn'}>
          {words}
        </Tag>
      ))}
    </Wrap>
  );
}

function Candidate({ teacher, onPick }) {
  const { name, email, phone, travel_min, reasons, note } = teacher;
  const detail = [note, phone && spokenPhone(phone), reasons ? travel_min && `${travel_min} min away` : email];
  return (
    <Card onPress={reasons?.some((reason) => reason.blocks) ? undefined : () => onPick(teacher)}>
      <Row icon="person" title={name ?? email} detail={detail.filter(Boolean).join(' · ')} />
      {reasons && <Fit reasons={reasons} />}
    </Card>
  );
}

/**
 * Picks a teacher. When `filters` name a job or a draft of one, the best fit leads, after any that are put `first`.
 * While it is `waiting` for those it lists nobody, so that no name moves under a finger. `onPick` must close it.
 */
export default function TeacherSheet({ title, filters, first = [], waiting, onPick, onClose }) {
  const { search, ...typing } = useSearch();
  const query = useTeachersInfiniteQuery({ ...filters, search }, { skip: waiting });
  const leading = search || waiting ? [] : first;
  const rest = itemsOf(query.currentData).filter(({ user_id }) => !leading.some((each) => each.user_id === user_id));
  return (
    <Sheet tall title={title} onClose={onClose}>
      <PagedList
        style={styles.list}
        query={query}
        items={[...leading, ...rest]}
        header={<SearchBox label="Search teachers" {...typing} />}
        empty={
          <EmptyState
            icon="people-outline"
            title={search ? 'No teacher has that name' : 'No teachers yet'}
            detail={search ? 'Try one word of it.' : 'Add one in People, or approve an application.'}
          />
        }
        renderItem={({ item }) => <Candidate teacher={item} onPick={onPick} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { gap: 12 } });
