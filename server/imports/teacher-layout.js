import { CHECKS } from '../../rules/checks.js';
import { checksForm, personForm } from '../../rules/forms.js';
import { findPostcode, readPostcode } from '../../rules/postcodes.js';
import { addressLinesIn, asDigits, asEmail, asField, PLACE_COLUMNS, positionIn, quoted, take } from './cells.js';
import { dateReaderFor } from './dates.js';
import { readSubjects } from './subjects.js';
import { readYearGroups } from './year-groups.js';

const DBS_DIGITS = 12;

const dateOf = (names) => new RegExp(`^(dateof)?(${names})(check|checks|checked|seen|verified|received)?(date|on)?$`);

const COLUMNS = {
  name: /^((full|legal)?name|(teacher|candidate|staff|employee)s?(full)?(name)?|staffmember)$/,
  first_name: /^((first|given|christian|fore)names?|first)$/,
  last_name: /^((sur|last|family|second)name|last)$/,
  email: /^(personal|home|work|contact|teacher)?e?mail(address)?$/,
  phone: [
    /^(mobile|mob|cell)(phone|tel)?(number|num|no)?$/,
    /^((home|contact)?(phone|tel|telephone)(number|num|no)?|contact(number|no))$/,
  ],
  status: /^(teacher|candidate|staff|employment)?status$/,
  ...PLACE_COLUMNS,
  subjects: /^((main|second|other|teaching|specialist)?subjects?(taught|specialisms?|\d)?|specialisms?|teaches)$/,
  year_groups: /^(years?|y(ea)?rgroups?|keystages?|ks|phases?|agegroups?)(taught)?$/,
  dbs_number: /^(enhanced)?dbs((cert|certificate)?(number|num|no|ref)|cert|certificate)$/,
  cleared_until: [
    /^(cleared|clearance|checks|compliance)(towork|valid)?(until|till|to|ends?|expiry|expires)(date)?$/,
    /^dbs(expiry|expires|renewal|validuntil)(date|due)?$/,
  ],
  identity: dateOf('identity|id|photoid'),
  right_to_work: dateOf('righttowork|rtw'),
  dbs: dateOf('(enhanced)?dbs(issued?)?'),
  barred_list: dateOf('(childrens)?barred(list)?|list99'),
  prohibition: dateOf('prohibition(order)?'),
  qualifications: dateOf('qualifications?|quals|qts'),
  references: dateOf('references|refs'),
  overseas: dateOf('overseas(police)?'),
};
const DATES = ['cleared_until', ...Object.keys(CHECKS)];

const readName = asField(personForm.fields.name);
const readEmail = asEmail(personForm.fields.email);
const readPhone = asDigits(asField(personForm.fields.phone));

// A certificate's number starts with two or three zeros, which Excel drops. One that is any shorter has lost more.
const readDbsNumber = asDigits((typed) =>
  asField(checksForm.fields.dbs_number)(/^[1-9]\d{8,10}$/.test(typed) ? typed.padStart(DBS_DIGITS, '0') : typed),
);

// Adding someone approves them, and registers keep those who have gone.
const NOT_WORKING = /^(left|leaver|inactive|archived|resigned|retired|suspended|dismissed|rejected|do not use)\b/i;
const readStatus = (typed) => (NOT_WORKING.test(typed) ? { fault: 'Change this if they can be sent to schools' } : {});

/** Beside a surname, a column headed Name may hold the first name or the whole. A register puts the surname first. */
function nameIn(row) {
  const [whole, first, last] = ['name', 'first_name', 'last_name'].map(row.one);
  if (!whole || (first && last)) return `${first} ${last}`.trim();
  const name = whole.replace(/^([^,]+), ?(?!(?:Jn?r|Sn?r|PhD|[BM](?:A|Sc|Ed)|[MO]BE|QTS|PGCE)\b)([^,]+)$/, '$2 $1');
  return ` ${name} `.includes(` ${last} `) ? name : `${name} ${last}`.trim();
}

function personIn(row) {
  take(row, 'status', readStatus, row.faults);
  const { value: name, fault } = readName(nameIn(row));
  if (fault) row.faults.push(fault);
  const needed = (field, read) => {
    if (!row.one(field)) row.faults.push(read('').fault);
    return take(row, field, read, row.faults);
  };
  return { name, email: needed('email', readEmail), phone: needed('phone', readPhone) };
}

function lessonsIn(row) {
  const subjects = readSubjects(row.all('subjects').join());
  for (const name of subjects.unknown) {
    row.remarks.push(`${quoted(name)} is not a subject here. Use one of the subjects that a job can have`);
  }
  const years = readYearGroups(row.all('year_groups').join());
  const faults = years.dated
    ? [`Excel has turned the year groups into a date, ${quoted(row.one('year_groups'))}`]
    : years.unknown.map((part) => `${quoted(part)} is not a year group here`);
  if (faults.length) row.remarks.push(...faults, 'Write them as in Reception, Y7 to Y11 or KS2');
  return { subjects: subjects.known, year_groups: years.known };
}

/** What the row says of where they live. homes.js finds the place. */
function homeIn(row) {
  const { value: position, fault } = positionIn(row);
  if (fault) row.remarks.push(fault);
  const lines = addressLinesIn(row);
  const readWhole = (typed) =>
    readPostcode(typed) ? { value: readPostcode(typed) } : { fault: 'Give a whole postcode, such as NP20 4UR' };
  return {
    position,
    postcode: take(row, 'postcode', readWhole, row.remarks) ?? findPostcode(lines.join(', ')),
    town: row.one('town') && [row.one('town'), row.one('county')].filter(Boolean).join(', '),
  };
}

/** A last day that cannot be read keeps the row out, since a teacher with none can be booked for any day. */
function checksIn(row, readDay) {
  // A column headed only DBS holds numbers in some lists, and dates in others.
  const numbered = /^[\d ]{9,}$|\de\+/i.test(row.one('dbs'));
  const dated = Object.keys(CHECKS).filter((name) => !(numbered && name === 'dbs'));
  return {
    cleared_until: take(row, 'cleared_until', readDay, row.faults),
    dbs_number: take(row, numbered ? 'dbs' : 'dbs_number', readDbsNumber, row.remarks),
    dates: Object.fromEntries(dated.map((name) => [name, take(row, name, readDay, row.remarks)])),
  };
}

export const TEACHER_LAYOUT = {
  columns: COLUMNS,
  needs: { Name: [['name'], ['first_name', 'last_name']], Email: [['email']], Phone: [['phone']] },
  template: [
    ...['Name', 'Email', 'Phone', 'Postcode', 'Town', 'Subjects', 'Year groups', 'Cleared until', 'DBS number'],
    ...Object.values(CHECKS).map((check) => `${check} date`),
  ],
  readerOf(rows) {
    const readDay = dateReaderFor(rows.flatMap((row) => DATES.map(row.one)));
    return (row) => {
      const form = { ...personIn(row), ...lessonsIn(row), checks: checksIn(row, readDay) };
      return { name: form.name, form, home: homeIn(row) };
    };
  },
};
