export { default } from '@/screens/coordinator/TeacherDaysScreen';
