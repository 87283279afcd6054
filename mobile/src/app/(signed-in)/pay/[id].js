import { coordinatorScreen } from '@/screens/on-demand';

export default coordinatorScreen('UnpaidHoursScreen');
