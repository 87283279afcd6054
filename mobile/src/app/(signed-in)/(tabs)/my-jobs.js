import MyJobsScreen from '@/screens/teacher/MyJobsScreen';

export default function MyJobs() {
  return <MyJobsScreen home />;
}
