import { useField, useFormikContext } from 'formik';
import { StyleSheet, View } from 'react-native';
import { palette } from '@/helpers/theme';
import Text from '../Text';

export const firstMessage = (errors) =>
  typeof errors === 'string'
    ? errors
    : Object.values(errors ?? {})
        .map(firstMessage)
        .find(Boolean);

/** A field's value and setter, and its message once the person has been in it or has tried to submit. */
export function useFormField(name, { eager } = {}) {
  const [{ value }, { error, touched }, { setValue, setTouched }] = useField(name);
  const { submitCount } = useFormikContext();
  const shown = (eager || touched || submitCount > 0) && typeof error === 'string';
  return { value, error: shown ? error : undefined, set: (next) => void setValue(next), touch: () => setTouched(true) };
}

/** The label, hint and message around any control. */
export default function Field({ label, hint, error, half, children }) {
  return (
    <View style={[styles.field, half && styles.half]}>
      <Text kind="strong">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" kind="smallStrong" color={palette.redDeep}>
          {error}
        </Text>
      ) : (
        Boolean(hint) && (
          <Text kind="small" muted>
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

/** Two `half` fields side by side. */
export const Pair = ({ children }) => <View style={styles.pair}>{children}</View>;

export const box = StyleSheet.create({
  plain: {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.field,
  },
  faulty: { borderColor: palette.red, backgroundColor: palette.redTint },
});

const styles = StyleSheet.create({
  field: { gap: 6 },
  half: { flex: 1 },
  pair: { flexDirection: 'row', gap: 12 },
});
