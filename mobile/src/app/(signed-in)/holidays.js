export { default } from '@/screens/coordinator/HolidaysScreen';
