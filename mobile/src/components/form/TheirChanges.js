import { useFormikContext } from 'formik';
import { has, isSame } from '@/helpers/merging';
import Button from '../Button';
import Notice from '../Notice';

function plainly(value) {
  if (Array.isArray(value)) return value.map(plainly).join(', ');
  if (typeof value !== 'object' || value === null) return String(value ?? '');
  return value.name ?? value.label ?? Object.values(value).filter(Boolean).join(' ');
}

const keepsAll = (mine, theirs) =>
  Array.isArray(theirs) ? theirs.every((item) => has(mine, item)) : isSame(mine, theirs);

function lineFor(label, name, record) {
  const [title, describe] = [label].flat();
  return `${title}: ${plainly(describe ? describe(record) : record[name]) || 'none'}`;
}

/** What was changed elsewhere during this edit, of the values that the form has `labels` for. */
export default function TheirChanges() {
  const { theirs, base, values, labels = {}, takeTheirs } = useFormikContext();
  const names = Object.keys(labels).filter((name) => theirs.includes(name));
  if (!names.length) return null;

  const lines = new Set(names.map((name) => lineFor(labels[name], name, base)));
  const clash = names.some((name) => !keepsAll(values[name], base[name]));
  const outcome = clash
    ? 'Where you both changed a field, saving keeps yours. Theirs:'
    : 'Saving keeps your changes, and these too:';
  return (
    <Notice long title="Changed elsewhere while you were editing" detail={[outcome, ...lines].join('\n')}>
      {clash && <Button small look="plain" title="Use theirs" onPress={takeTheirs} />}
    </Notice>
  );
}
