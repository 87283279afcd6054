import { sql } from 'kysely';
import { longDate } from '../../rules/checks.js';
import { lackInWords, lacksOf, yearsInWords } from '../../rules/profiles.js';
import { countOf } from '../../rules/wording.js';
import { all } from '../db/queries.js';
import { searchable } from '../db/search.js';
import { addTeachers } from '../roster/adding.js';
import { checksNotYetDone } from '../roster/checks.js';
import { EVER_TAUGHT } from '../roster/standing.js';
import { homeFinder } from './homes.js';

const personOf = ({ name, phone }) => `${searchable(name)} ${phone}`;

function describe({ email, phone, subjects, year_groups, home_label, home_lat, checks }) {
  const lacks = lacksOf({ subjects, year_groups, home_lat });
  const done = Object.values(checks.dates).filter(Boolean).length;
  const facts = [
    ...[email, phone, subjects.join(', '), yearsInWords(year_groups), home_label],
    checks.dbs_number && `DBS ${checks.dbs_number}`,
    done && countOf(done, 'check'),
    checks.cleared_until && `Cleared until ${longDate(checks.cleared_until)}`,
  ];
  return {
    detail: facts.filter(Boolean).join(' · '),
    ...(lacks.length && { caution: `Cannot match yet: ${lackInWords(lacks)}` }),
  };
}

function notesOn(added) {
  const rough = added.filter((entry) => entry.rough).length;
  const unplaced = added.filter(({ form }) => form.home_label && !form.home_lat).length;
  return [
    rough &&
      `${countOf(rough, 'home')} can only be placed roughly: among your schools in that postcode district, or in the ` +
        'middle of the town. Their travel times will be rough too.',
    unplaced &&
      `${countOf(unplaced, 'postcode')} cannot be placed. Before importing, add your schools, add a Town column, or ask ` +
        'whoever runs the server to use import-postcodes.',
  ].filter(Boolean);
}

/** An account that exists is never changed, whatever its role: anyone can sign up under any address. */
export async function teacherImporter(ctx, coordinator) {
  const findHome = await homeFinder(ctx);
  const [rowOfAddress, rowOfPerson] = [new Map(), new Map()];

  /** A name and phone that are known under another address are one person, whose address has been retyped. */
  function faultOf({ form }, account, namesakes) {
    const person = personOf(form);
    const twin = namesakes.find((user) => user.phone === form.phone && personOf(user) === person);
    if (rowOfAddress.has(form.email)) return `It repeats the email address of row ${rowOfAddress.get(form.email)}`;
    if (account?.role === 'teacher') return undefined;
    if (account?.withdrawn_at) return 'This teacher’s approval was withdrawn, and an import does not give it back';
    if (account?.role === 'applicant') {
      return `${form.email} has an account already, which only approving its application can make a teacher’s`;
    }
    if (account) return `${form.email} is or was a coordinator’s account. Give another address`;
    if (twin) return `A teacher with this name and phone is here already, as ${twin.email}`;
    return rowOfPerson.has(person) && `It repeats the name and phone of row ${rowOfPerson.get(person)}`;
  }

  async function complete(entry) {
    const { label, lat, lng, rough, remarks } = await findHome(entry.home);
    Object.assign(entry, { rough }).remarks.push(...remarks);
    Object.assign(entry.form, { home_label: label, home_lat: lat, home_lng: lng });
    const { dates } = entry.form.checks;
    for (const [path, message] of Object.entries(checksNotYetDone(ctx, dates) ?? {})) {
      delete dates[path.replace('dates.', '')];
      entry.remarks.push(message);
    }
  }

  async function judge(entries) {
    const among = (valueOf) => ctx.anyOf(entries.map(({ form }) => valueOf(form)));
    const accounts = await all(
      ctx,
      sql`select email, role, withdrawn_at from users where email ${among((form) => form.email)}`,
    );
    const namesakes = await all(
      ctx,
      sql`select name, email, phone from users u where role in ('teacher', 'applicant') and ${EVER_TAUGHT}
        and search_name ${among((form) => searchable(form.name))} and phone ${among((form) => form.phone)}`,
    );
    for (const entry of entries) {
      const account = accounts.find(({ email }) => email === entry.form.email);
      const fault = faultOf(entry, account, namesakes);
      if (fault) {
        entry.faults.push(fault);
        continue;
      }
      rowOfAddress.set(entry.form.email, entry.row);
      rowOfPerson.set(personOf(entry.form), entry.row);
      if (account) entry.existing = true;
      else await complete(entry);
    }
  }

  async function store(tx, entries) {
    const forms = entries.map(({ form }) => form);
    const added = new Set((await addTeachers(tx, coordinator.id, forms)).map(({ email }) => email));
    return entries.filter(({ form }) => added.has(form.email));
  }

  return { judge, store, describe, notesOn };
}
