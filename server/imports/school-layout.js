import { SCHOOL_TYPES } from '../../rules/catalogue.js';
import * as field from '../../rules/fields.js';
import { schoolForm } from '../../rules/forms.js';
import { findPostcode, readPostcode } from '../../rules/postcodes.js';
import { searchable } from '../db/search.js';
import {
  addressLinesIn,
  asDigits,
  asEmail,
  asField,
  squashed,
  PLACE_COLUMNS,
  positionIn,
  quoted,
  take,
} from './cells.js';

// An agency's own list of schools, or rows of the government's, Get Information about Schools (GIAS).

const COLUMNS = {
  name: [/^((school|establishment|client)(name)?|nameofschool)$/, /^name$/],
  type: [/^phase(ofeducation)?$/, /^((school)?type|typeof(school|establishment)|sector)$/],
  status: /^(establishment)?status$/,
  youngest: /^statutorylowage$/,
  oldest: /^statutoryhighage$/,
  ...PLACE_COLUMNS,
  phone: /^(school|office|main)?(phone|tel|telephone)(number|num|no)?$/,
  email: /^(school|office|main)?email(address)?$/,
  contact: /^((main|cover)?contact|covermanager)(name|person)?$/,
  role: /^(contact)?(role|jobtitle|position)$/,
  contact_phone: /^(contact|cover(manager)?)(phone|tel|telephone|mobile|number|no)(number|no)?$/,
  contact_email: /^(contact|cover(manager)?)email(address)?$/,
  confirmations: /^(send|booking)?confirmations?$/,
  // Not "Notes", which may be for the office only: teachers read the procedures.
  procedures: /^(procedures?|(arrival)?instructions)$/,
};

// The first that fits is taken, so a "Primary and Nursery School" is primary.
const TYPE_WORDS = {
  special: /\b(special|sen|send|aln|pru|referral|alternative provision)\b/,
  all_through: /\ball ?(through|thru|age)\b/,
  primary: /\b(primary|infants?|juniors?|first school|gynradd)\b/,
  secondary: /\b(secondary|high(?= school|$)|comprehensive|grammar|16 plus|sixth form|uwchradd|gyfun)\b/,
  nursery: /\bnursery\b/,
};
const TYPES_IN_WORDS = Object.values(SCHOOL_TYPES).join(', ');

const typeNamedIn = (text) => Object.keys(TYPE_WORDS).find((type) => TYPE_WORDS[type].test(searchable(text)));

/** GIAS gives independent schools no phase. */
function typeByAges(row) {
  const [youngest, oldest] = ['youngest', 'oldest'].map(row.one).map(Number);
  if (!oldest) return undefined;
  if (oldest <= 5) return 'nursery';
  if (oldest <= 13) return 'primary';
  return youngest >= 9 ? 'secondary' : 'all_through';
}

function typeIn(row) {
  const type = row.all('type').map(typeNamedIn).find(Boolean) ?? typeByAges(row) ?? typeNamedIn(row.one('name'));
  const given = row.one('type') ? `${quoted(row.one('type'))} is not a type here` : 'It does not say what type it is';
  if (!type) row.faults.push(`${given}. Under Type, give one of ${TYPES_IN_WORDS}`);
  return type;
}

function addressIn(row) {
  const [lines, town, typed] = [addressLinesIn(row), row.one('town'), row.one('postcode')];
  const postcode = readPostcode(typed) ?? typed;
  if (town && !lines.some((line) => squashed(line) === squashed(town))) lines.push(town);
  if (postcode && findPostcode(lines.join(', ')) !== postcode) lines.push(postcode);
  return lines.join(', ');
}

const readPhone = asDigits(asField(field.phoneWithExtension()));
const readEmail = asEmail(field.email());

function readYesOrNo(typed) {
  if (/^(y|yes|true|1|✓|✔)$/i.test(typed)) return { value: true };
  return /^(n|no|false|0)$/i.test(typed) ? { value: false } : { fault: 'Write Yes or No' };
}

/** The person to ring, then the office. A person with no number or address of their own is reached at the office's. */
function contactsIn(row) {
  const [own, office] = ['contact_', ''].map((whose) => ({
    phone: take(row, `${whose}phone`, readPhone, row.remarks),
    email: take(row, `${whose}email`, readEmail, row.remarks),
  }));
  const contacts = [
    { role: 'Contact', ...own },
    { role: 'Office', ...office },
  ].filter(({ phone, email }) => phone || email);
  const who = [row.one('contact'), row.one('role')].filter(Boolean).join(', ');
  if (who && contacts.length) contacts[0].role = who;
  else if (who) row.remarks.push(`Contact ${quoted(who)}: Give a phone number or an email address`);

  if (take(row, 'confirmations', readYesOrNo, row.remarks)) {
    const reader = contacts.find(({ email }) => email);
    if (reader) reader.confirmations = true;
    else row.remarks.push('Confirmations: Give the email address to send them to');
  }
  return contacts;
}

const readUnplaced = asField(schoolForm.omit(['lat', 'lng']));

function readSchool(row) {
  const name = row.one('name');
  if (/^closed/i.test(row.one('status'))) return { name, closed: true };
  const { value, fault } = readUnplaced({
    name,
    type: typeIn(row),
    address: addressIn(row),
    procedures: row.all('procedures').join('\n'),
    contacts: contactsIn(row),
  });
  const position = positionIn(row);
  if (fault && !row.faults.length) row.faults.push(fault);
  if (position.fault) row.faults.push(position.fault);
  return { name, form: { ...value, ...position.value } };
}

export const SCHOOL_LAYOUT = {
  columns: COLUMNS,
  needs: { Name: [['name']], Address: [['address'], ['town'], ['postcode']] },
  template: [
    ...['Name', 'Type', 'Address', 'Town', 'Postcode', 'Latitude', 'Longitude'],
    ...['Contact', 'Phone', 'Email', 'Confirmations', 'Procedures'],
  ],
  readerOf: () => readSchool,
};
