// Small enough that an accept which arrives behind one batch hardly waits.
const BATCH_ROWS = 50;

const isNew = ({ form, faults, existing }) => form && !faults.length && !existing;

const sentences = (parts) => parts.map((part) => part.replace(/[^.?]$/, '$&.')).join(' ');

function problemWith({ row, name, faults, remarks, existing }) {
  if (faults.length) return { row, name, left_out: true, message: sentences(['Not added', ...faults]) };
  if (!remarks.length || existing) return [];
  return { row, name, left_out: false, message: sentences(remarks) };
}

/**
 * Imports a list that readList() gave, or with `dry_run` only says what that would do. Each batch waits for `takeTurn()`
 * and is stored on its own, so an import that is cut short is finished by sending the file again. An `importer` has:
 * - `judge(entries)`, which marks those that are `existing`, and adds the faults and remarks that need the database;
 * - `store(tx, entries)`, which gives back those that nobody else has stored meanwhile;
 * - `describe(form)`, which gives `{detail, caution?}`, and `notesOn(added, entries)`, about the list as a whole.
 */
export async function importList(ctx, importer, { entries, notes }, { dry_run, takeTurn }) {
  const items = [];
  for (let start = 0; start < entries.length; start += BATCH_ROWS) {
    const batch = entries.slice(start, start + BATCH_ROWS);
    await takeTurn();
    await importer.judge(batch.filter(isNew));
    const fresh = batch.filter(isNew);
    if (fresh.length && !dry_run) {
      await takeTurn();
      const stored = await ctx.write((tx) => importer.store(tx, fresh));
      for (const entry of fresh) entry.existing = !stored.includes(entry);
    }
    for (const entry of batch) {
      const { row, name, form, existing = false } = entry;
      if (existing || isNew(entry)) items.push({ row, name, existing, ...(!existing && importer.describe(form)) });
    }
  }

  const added = entries.filter(isNew);
  return {
    added: added.length,
    existing: items.length - added.length,
    problems: entries.flatMap(problemWith),
    notes: [...importer.notesOn(added, entries), ...notes],
    items,
  };
}
