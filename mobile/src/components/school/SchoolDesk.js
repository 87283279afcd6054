import { useSchoolQuery } from '@/context/school-api';
import PhotoEditor from './PhotoEditor';

/** The parts of a school's page that only coordinators see. */
export default function SchoolDesk({ school }) {
  const { refetch } = useSchoolQuery(school.id, { refetchOnMountOrArgChange: false });
  return <PhotoEditor school={school} onRemoved={refetch} />;
}
