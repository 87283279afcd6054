import { router } from 'expo-router';
import { useState } from 'react';
import Button from '@/components/Button';
import { Filter } from '@/components/Chip';
import Notice from '@/components/Notice';
import { Wrap } from '@/components/Row';
import SchoolList from '@/components/school/SchoolList';
import Screen from '@/components/Screen';
import { usePlaceDataQuery } from '@/context/school-api';

export default function SchoolsScreen() {
  const noPostcodes = usePlaceDataQuery().data?.postcodes === 0;
  const [archived, setArchived] = useState(false);
  return (
    <Screen home title="Schools">
      <SchoolList
        archived={archived}
        onPick={(school) => router.push(`/school/${school.id}`)}
        header={
          <>
            {noPostcodes && (
              <Notice
                title="No postcodes are loaded"
                detail="Until whoever runs the server uses import-postcodes, schools need their coordinates, typed or imported, and teachers choose a town."
              />
            )}
            <Wrap spread>
              <Wrap>
                <Button
                  small
                  look="accent"
                  icon="add"
                  title="Add a school"
                  onPress={() => router.push('/school-form')}
                />
                <Button small look="plain" title="Import" onPress={() => router.push('/import?kind=schools')} />
              </Wrap>
              <Filter title="Archived" chosen={archived} onPress={() => setArchived(!archived)} />
            </Wrap>
          </>
        }
      />
    </Screen>
  );
}
