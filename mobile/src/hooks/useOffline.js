import { useSelector } from 'react-redux';
import { selectOffline } from '@/context/network';

export const useOffline = () => useSelector(selectOffline);
