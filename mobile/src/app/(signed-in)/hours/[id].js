export { default } from '@/screens/coordinator/TeacherHoursScreen';
