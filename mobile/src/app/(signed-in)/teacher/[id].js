export { default } from '@/screens/coordinator/TeacherScreen';
