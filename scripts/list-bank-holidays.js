import { writeFileSync } from 'node:fs';
import Holidays from 'date-holidays';
import { weekdayOf } from '../rules/time.js';

// Lists the weekday bank holidays of England and Wales for the server, which then need not load every country's rules.
// Run it again when a release of date-holidays adds or moves one.

const [FIRST_YEAR, LAST_YEAR] = [2026, 2050];

const calendar = new Holidays('GB', 'ENG', { types: ['public'] });
const names = {};
for (let year = FIRST_YEAR; year <= LAST_YEAR; year++) {
  for (const holiday of calendar.getHolidays(year)) {
    const date = holiday.date.slice(0, 10);
    if (weekdayOf(date) < 5) names[date] = holiday.name.replace("'", '’');
  }
}

writeFileSync(new URL('../server/holidays/bank-holidays.json', import.meta.url), `${JSON.stringify(names, null, 2)}\n`);
