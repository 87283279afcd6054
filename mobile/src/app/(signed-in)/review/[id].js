export { default } from '@/screens/coordinator/ReviewScreen';
