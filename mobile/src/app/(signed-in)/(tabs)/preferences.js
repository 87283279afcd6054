export { default } from '@/screens/teacher/PreferencesScreen';
