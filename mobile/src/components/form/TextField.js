import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { palette, type } from '@/helpers/theme';
import Field, { box, firstMessage, useFormField } from './Field';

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

/** Gives a ref for the input. A refused form puts the cursor there, and so scrolls to it, if `error` is its first. */
function useFocusOnRefusal(error) {
  const input = useRef(null);
  const { errors, submitCount, isSubmitting } = useFormikContext();
  const focus = useEffectEvent(() => error && error === firstMessage(errors) && input.current?.focus());
  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) focus();
  }, [submitCount, isSubmitting]);
  return input;
}

/** `eager` shows its message as the person types, rather than when they leave it. */
export default function TextField({ name, label, hint, half, eager, onBlur, onChange, ...props }) {
  const { value, error, set, touch } = useFormField(name, { eager });
  const input = useFocusOnRefusal(error);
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
      <Input
        ref={input}
        label={label}
        faulty={error}
        value={String(value ?? '')}
        onChangeText={change}
        onBlur={leave}
        {...props}
      />
    </Field>
  );
}

/** Someone else's address, which the device must not fill in with its owner's. */
export const THEIR_EMAIL = { inputMode: 'email', autoCapitalize: 'none', autoComplete: 'off' };

/** Digits with a colon, a point or a minus. Android's number pad has no colon, but 08.30 and 0830 are read alike. */
export const FIGURES = {
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  autoCorrect: false,
};

const styles = StyleSheet.create({
  input: { width: '100%', color: palette.ink },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});
