export { default } from '@/screens/coordinator/PeopleScreen';
