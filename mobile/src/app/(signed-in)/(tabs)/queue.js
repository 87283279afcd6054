export { default } from '@/screens/coordinator/ApplicationsScreen';
