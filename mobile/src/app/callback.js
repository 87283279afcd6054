export { default } from '@/screens/account/CallbackScreen';
