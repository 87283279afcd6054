export { default } from '@/screens/FileScreen';
