export { default } from '@/screens/coordinator/TimesheetsScreen';
