import { SCHOOL_LAYOUT } from './school-layout.js';
import { TEACHER_LAYOUT } from './teacher-layout.js';

/**
 * How each kind of list is read:
 * - `columns` maps each field to the patterns that its heading may match once squashed(), the best first;
 * - `needs` maps each heading that a file must have to the sets of fields that will do for it;
 * - `template` is the headings of an empty list;
 * - `readerOf(rows)` gives the function that turns one of those rows into `{name, form}`.
 */
export const LAYOUTS = { teachers: TEACHER_LAYOUT, schools: SCHOOL_LAYOUT };
