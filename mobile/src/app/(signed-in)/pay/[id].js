export { default } from '@/screens/coordinator/UnpaidHoursScreen';
