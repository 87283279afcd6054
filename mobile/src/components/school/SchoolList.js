import { SCHOOL_TYPES } from '@rules/catalogue';
import { useSchoolsInfiniteQuery } from '@/context/school-api';
import { useSearch } from '@/hooks/useSettled';
import EmptyState from '../EmptyState';
import { SearchBox } from '../form/TextField';
import ListItem, { Cell } from '../ListItem';
import PagedList from '../PagedList';
import Text from '../Text';

const NOT_FOUND = { title: 'No school has that name, town or postcode', detail: 'Try one word of it.' };
const NONE = { title: 'No schools yet', detail: 'Coordinators add them in the Schools tab.' };
const NONE_ARCHIVED = { title: 'No archived schools', detail: 'A school is archived from the foot of its page.' };

export default function SchoolList({ onPick, header, archived, autoFocus }) {
  const { search, ...typing } = useSearch();
  return (
    <PagedList
      query={useSchoolsInfiniteQuery({ search, archived })}
      header={
        <>
          {header}
          <SearchBox label="Search schools" autoFocus={autoFocus} {...typing} />
        </>
      }
      empty={<EmptyState icon="school-outline" {...(search ? NOT_FOUND : archived ? NONE_ARCHIVED : NONE)} />}
      renderItem={({ item }) => (
        <ListItem onPress={() => onPick(item)}>
          <Cell>
            <Text kind="strong">{item.name}</Text>
          </Cell>
          <Cell>
            <Text kind="small" muted>{`${SCHOOL_TYPES[item.type]} · ${item.address}`}</Text>
          </Cell>
        </ListItem>
      )}
    />
  );
}
