// Comparing and combining copies of a form's values.

const isObject = (value) => typeof value === 'object' && value !== null;

/** Equal as a person would see them in a form, where 30 is '30' and a blank is null. */
export function isSame(a, b) {
  if (!isObject(a) || !isObject(b)) return !isObject(a) && !isObject(b) && String(a ?? '') === String(b ?? '');
  return Object.keys({ ...a, ...b }).every((name) => isSame(a[name], b[name]));
}

export const differences = (a, b) => Object.keys({ ...a, ...b }).filter((name) => !isSame(a[name], b[name]));

export const pick = (values, names) => Object.fromEntries(names.map((name) => [name, values[name]]));

export const has = (list, item) => list.some((other) => isSame(item, other));

/** What `list` has in place of `item`, which was in `base`: a new item that is the same in most of its fields. */
function editOf(item, base, list) {
  if (!isObject(item) || has(list, item)) return undefined;
  return list.find((other) => !has(base, other) && differences(item, other).length < Object.keys(item).length / 2);
}

function mergeLists(base, mine, theirs) {
  const editedByBoth = base
    .map((item) => [item, editOf(item, base, mine), editOf(item, base, theirs)])
    .filter((copies) => copies.every(Boolean));
  const withTheirEdit = (item) => {
    const copies = editedByBoth.find(([, myEdit]) => myEdit === item);
    return copies ? merge(...copies) : item;
  };
  const known = [...base, ...mine, ...editedByBoth.map(([, , theirEdit]) => theirEdit)];
  return [
    ...mine.filter((item) => has(theirs, item) || !has(base, item)).map(withTheirEdit),
    ...theirs.filter((item) => !has(known, item)),
  ];
}

/** `theirs`, with what was changed from `base` to make `mine`. A list keeps what each side added, removed and edited. */
export function merge(base, mine, theirs) {
  const merged = { ...theirs };
  for (const name of differences(base, mine)) {
    const copies = [base[name], mine[name], theirs[name]];
    merged[name] = copies.every(Array.isArray) ? mergeLists(...copies) : mine[name];
  }
  return merged;
}
