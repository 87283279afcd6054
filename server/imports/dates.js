import * as field from '../../rules/fields.js';
import { addDays } from '../../rules/time.js';
import { asField, quoted } from './cells.js';

// A date that has lost its format is a count of days from this one.
const EXCEL_DAY_ZERO = '1899-12-30';
const IN_FIGURES = /^(\d{1,2})[/.-](\d{1,2})[/.-]\d{2,4}\b/;
const TIME_OF_DAY = /[ T]\d{1,2}:\d\d[\d:.]*( ?[ap]m|Z)?$/i;

const readTyped = asField(field.optionalDate());

function readCell(typed) {
  const [, days] = /^([2-5]\d{4})(\.0+)?$/.exec(typed) ?? [];
  return days ? { value: addDays(EXCEL_DAY_ZERO, Number(days)) } : readTyped(typed.replace(TIME_OF_DAY, ''));
}

const figuresOf = (typed) => IN_FIGURES.exec(typed)?.slice(1).map(Number) ?? [];

const isMonthThenDay = ([month, day]) => month <= 12 && day > 12 && day <= 31;

/**
 * Gives the reader for the dates of one file, which are all in `cells`. They are read day first. But if some can only be
 * month first, and none only day first, the file is probably American, and a date that could be either is not trusted.
 */
export function dateReaderFor(cells) {
  const dayFirst = cells.some((typed) => isMonthThenDay(figuresOf(typed).reverse()));
  const monthFirst = !dayFirst && cells.find((typed) => isMonthThenDay(figuresOf(typed)));
  // Trying every spelling is slow, and a list has the same dates many times.
  const known = new Map();
  return (typed) => {
    const [first, second] = figuresOf(typed);
    if (monthFirst && first <= 12 && first !== second) {
      return { fault: `The month comes first in ${quoted(monthFirst)}. Write every date day first, as in 25/03/2027` };
    }
    if (!known.has(typed)) known.set(typed, readCell(typed));
    return known.get(typed);
  };
}
