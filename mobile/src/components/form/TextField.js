import { Platform, StyleSheet, TextInput } from 'react-native';
import { palette, type } from '@/helpers/theme';
import Field, { box, useFormField } from './Field';

function Input({ label, faulty, multiline, ...props }) {
  return (
    <TextInput
      aria-label={label}
      aria-invalid={Boolean(faulty)}
      multiline={multiline}
      placeholderTextColor={palette.grey}
      style={[type.body, styles.input, box.plain, multiline && styles.multiline, faulty && box.faulty]}
      {...props}
    />
  );
}

export const SearchBox = ({ label, typed, setTyped, ...props }) => (
  <Input
    label={label}
    placeholder={label}
    inputMode="search"
    autoCorrect={false}
    maxLength={200}
    value={typed}
    onChangeText={setTyped}
    {...props}
  />
);

/** `eager` shows its message as the person types, rather than when they leave it. */
export default function TextField({ name, label, hint, half, eager, onBlur, onChange, ...props }) {
  const { value, error, set, touch } = useFormField(name, { eager });
  function change(typed) {
    set(typed);
    onChange?.(typed);
  }
  function leave() {
    touch();
    onBlur?.();
  }
  return (
    <Field label={label} hint={hint} error={error} half={half}>
      <Input label={label} faulty={error} value={String(value ?? '')} onChangeText={change} onBlur={leave} {...props} />
    </Field>
  );
}

/** Digits with a colon, a point or a minus. Android's number pad has no colon, but 08.30 and 0830 are read alike. */
export const FIGURES = {
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  autoCorrect: false,
};

const styles = StyleSheet.create({
  input: { width: '100%', color: palette.ink },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});
