export { default } from '@/screens/teacher/AvailabilityScreen';
