import { router } from 'expo-router';
import { useFormikContext } from 'formik';
import { useSimilarSchoolsQuery } from '@/context/school-api';
import { useSettled } from '@/hooks/useSettled';
import Button from '../Button';
import Notice from '../Notice';

const TELLING = ['name', 'type', 'address', 'lat', 'lng'];

/** Points out a school that the one being added may be. It does not stop Save, since two schools can be very alike. */
export default function SimilarSchool() {
  const { values, isSubmitting } = useFormikContext();
  const typed = useSettled(values, 300, values);
  const soFar = Object.fromEntries(TELLING.filter((name) => typed[name]).map((name) => [name, typed[name]]));
  const asking = Boolean(typed.name.trim());
  const school = useSimilarSchoolsQuery(soFar, { skip: !asking || isSubmitting }).data?.items[0];
  if (!asking || !school) return null;
  return (
    <Notice
      title={school.archived_at ? 'This school may be in the archive' : 'This school may be here already'}
      detail={`${school.name}, ${school.address}`}
    >
      <Button small look="plain" title="Open it" onPress={() => router.push(`/school/${school.id}`)} />
    </Notice>
  );
}
