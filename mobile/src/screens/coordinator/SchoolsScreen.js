import { router } from 'expo-router';
import Button from '@/components/Button';
import Notice from '@/components/Notice';
import SchoolList from '@/components/school/SchoolList';
import Screen from '@/components/Screen';
import { usePlaceDataQuery } from '@/context/school-api';

export default function SchoolsScreen() {
  const noPostcodes = usePlaceDataQuery().data?.postcodes === 0;
  return (
    <Screen home title="Schools">
      <SchoolList
        onPick={(school) => router.push(`/school/${school.id}`)}
        header={
          <>
            {noPostcodes && (
              <Notice
                title="No postcodes are loaded"
                detail="Until whoever runs the server uses import-postcodes, schools need their coordinates typed and teachers choose a town."
              />
            )}
            <Button look="accent" icon="add" title="Add a school" onPress={() => router.push('/school-form')} />
          </>
        }
      />
    </Screen>
  );
}
