export { default } from '@/screens/coordinator/HoursScreen';
