import { useLocalSearchParams } from 'expo-router';
import EditForm from '@/components/desk/EditForm';
import PostForm from '@/components/desk/PostForm';
import Loaded from '@/components/Loaded';
import Screen from '@/components/Screen';
import { useJobQuery } from '@/context/teacher-api';

/** Blank, or with `edit` or `copy` naming a job. */
export default function JobFormScreen() {
  const { edit, copy } = useLocalSearchParams();
  const query = useJobQuery(edit ?? copy, { skip: !edit && !copy });
  return (
    <Screen title={edit ? 'Edit job' : 'Post a job'}>
      {edit || copy ? (
        <Loaded fresh query={query}>
          {(job) => (edit ? <EditForm job={job} /> : <PostForm original={job} />)}
        </Loaded>
      ) : (
        <PostForm />
      )}
    </Screen>
  );
}
