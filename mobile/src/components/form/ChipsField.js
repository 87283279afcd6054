import Chip from '../Chip';
import { Wrap } from '../Row';
import Field, { useFormField } from './Field';

/** `[value, title]` pairs from a map of values to titles, or from a list of titles that are their own values. */
export const optionsOf = (source) =>
  Array.isArray(source) ? source.map((title) => [title, title]) : Object.entries(source);

export const toggled = (values, value) =>
  values.includes(value) ? values.filter((each) => each !== value) : [...values, value];

export function Chips({ label, options, value, onChange, many }) {
  return (
    <Wrap role={many ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map(([each, title]) => (
        <Chip
          key={each}
          title={title}
          role={many ? 'checkbox' : 'radio'}
          chosen={many ? value.includes(each) : value === each}
          onPress={() => onChange(many ? toggled(value, each) : each)}
        />
      ))}
    </Wrap>
  );
}

/** For a few options, all in sight. */
export default function ChipsField({ name, label, hint, ...chips }) {
  const { value, error, set } = useFormField(name);
  return (
    <Field label={label} hint={hint} error={error}>
      <Chips label={label} value={value} onChange={set} {...chips} />
    </Field>
  );
}
