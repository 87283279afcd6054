export { default } from '@/screens/coordinator/PayScreen';
