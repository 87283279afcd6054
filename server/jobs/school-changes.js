import { rematch } from './rematch.js';

export const changeSchool = (tx, school_id, alert, change) => rematch(tx, { school_id }, alert, change);
