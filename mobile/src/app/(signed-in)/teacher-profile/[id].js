export { default } from '@/screens/coordinator/TeacherProfileScreen';
