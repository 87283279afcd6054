// Comparing and combining copies of a form's values.

const isObject = (value) => typeof value === 'object' && value !== null;

/** Equal as a person would see them in a form, where 30 is '30' and a blank is null. */
export function isSame(a, b) {
  if (!isObject(a) || !isObject(b)) return !isObject(a) && !isObject(b) && String(a ?? '') === String(b ?? '');
  return Object.keys({ ...a, ...b }).every((name) => isSame(a[name], b[name]));
}

export const differences = (a, b) => Object.keys({ ...a, ...b }).filter((name) => !isSame(a[name], b[name]));

export const pick = (values, names) => Object.fromEntries(names.map((name) => [name, values[name]]));

function mergeLists(base, mine, theirs) {
  const has = (list, item) => list.some((other) => isSame(item, other));
  return [
    ...mine.filter((item) => has(theirs, item) || !has(base, item)),
    ...theirs.filter((item) => !has(base, item) && !has(mine, item)),
  ];
}

/** `theirs`, with what was changed from `base` to make `mine`. A list keeps what each side added and removed. */
export function merge(base, mine, theirs) {
  const merged = { ...theirs };
  for (const name of differences(base, mine)) {
    const copies = [base[name], mine[name], theirs[name]];
    merged[name] = copies.every(Array.isArray) ? mergeLists(...copies) : mine[name];
  }
  return merged;
}
