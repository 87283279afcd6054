export { default } from '@/screens/teacher/TimesheetScreen';
