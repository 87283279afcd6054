export { default } from '@/screens/coordinator/ImportScreen';
