export { default } from '@/screens/coordinator/SchoolFormScreen';
