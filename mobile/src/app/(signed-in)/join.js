export { default } from '@/screens/applicant/ApplicationScreen';
