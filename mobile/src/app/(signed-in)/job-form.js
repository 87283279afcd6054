export { default } from '@/screens/coordinator/JobFormScreen';
