export { default } from '@/screens/account/WelcomeScreen';
