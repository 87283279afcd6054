export { default } from '@/screens/SchoolScreen';
