import { useSelector } from 'react-redux';
import { selectMe } from '@/context/account-api';

// A screen may draw once more between a sign-out and its own removal.
const NOBODY = { agency: {} };

export const useMe = () => useSelector(selectMe) ?? NOBODY;
