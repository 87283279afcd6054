export { default } from '@/screens/teacher/FeedbackScreen';
