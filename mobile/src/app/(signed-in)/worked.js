export { default } from '@/screens/teacher/MyJobsScreen';
