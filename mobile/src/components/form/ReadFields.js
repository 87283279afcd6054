import { formatDate, readDate, readTime } from '@rules/time';
import { useFormField } from './Field';
import TextField, { FIGURES } from './TextField';

// Fields that say how what was typed has been read.

export const typedDate = (date) => formatDate(date, 'DD/MM/YYYY');

export function TimeField({ name, hint, ...props }) {
  const typed = String(useFormField(name).value ?? '').trim();
  const time = readTime(typed);
  return <TextField name={name} hint={time && time !== typed ? `Read as ${time}` : hint} {...FIGURES} {...props} />;
}

export function DateField({ name, hint, ...props }) {
  const date = readDate(String(useFormField(name).value ?? ''));
  return <TextField name={name} hint={date ? formatDate(date, 'dddd D MMMM YYYY') : hint} {...FIGURES} {...props} />;
}
