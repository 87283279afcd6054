import { SCHOOL_TYPES } from '@rules/catalogue';
import { useSchoolsInfiniteQuery } from '@/context/school-api';
import { useSearch } from '@/hooks/useSettled';
import Card from '../Card';
import EmptyState from '../EmptyState';
import { SearchBox } from '../form/TextField';
import PagedList from '../PagedList';
import Row from '../Row';

export default function SchoolList({ onPick, header, autoFocus }) {
  const { search, ...typing } = useSearch();
  return (
    <PagedList
      query={useSchoolsInfiniteQuery({ search })}
      header={
        <>
          {header}
          <SearchBox label="Search schools" autoFocus={autoFocus} {...typing} />
        </>
      }
      empty={
        <EmptyState
          icon="school-outline"
          title={search ? 'No school has that name' : 'No schools yet'}
          detail={search ? 'Try one word of it.' : 'Coordinators add them in the Schools tab.'}
        />
      }
      renderItem={({ item }) => (
        <Card onPress={() => onPick(item)}>
          <Row icon="school" title={item.name} detail={`${SCHOOL_TYPES[item.type]} · ${item.address}`} />
        </Card>
      )}
    />
  );
}
