import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import EditForm from '@/components/desk/EditForm';
import PostForm from '@/components/desk/PostForm';
import { Spinner } from '@/components/EmptyState';
import Loaded from '@/components/Loaded';
import Screen from '@/components/Screen';
import { useHolidaysQuery } from '@/context/holiday-api';
import { useJobQuery } from '@/context/teacher-api';

/** The holidays decide its first date. The board has usually fetched them, and a job can be posted without them. */
function NewJob({ original }) {
  const { isLoading } = useHolidaysQuery();
  const [waiting, setWaiting] = useState(isLoading);
  if (waiting && !isLoading) setWaiting(false);
  return waiting ? <Spinner /> : <PostForm original={original} />;
}

/** Blank, or with `edit` or `copy` naming a job. */
export default function JobFormScreen() {
  const { edit, copy } = useLocalSearchParams();
  const query = useJobQuery(edit ?? copy, { skip: !edit && !copy });
  return (
    <Screen title={edit ? 'Edit job' : 'Post a job'}>
      {edit || copy ? (
        <Loaded fresh query={query}>
          {(job) => (edit ? <EditForm job={job} /> : <NewJob original={job} />)}
        </Loaded>
      ) : (
        <NewJob />
      )}
    </Screen>
  );
}
