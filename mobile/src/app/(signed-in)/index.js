export { default } from '@/screens/account/StartScreen';
