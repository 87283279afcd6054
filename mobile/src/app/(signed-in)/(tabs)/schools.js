export { default } from '@/screens/coordinator/SchoolsScreen';
