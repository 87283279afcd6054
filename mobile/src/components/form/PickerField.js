import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { palette } from '@/helpers/theme';
import Button from '../Button';
import Chip from '../Chip';
import Icon from '../Icon';
import { Wrap } from '../Row';
import Sheet from '../Sheet';
import Text from '../Text';
import Touchable from '../Touchable';
import { Chips, toggled } from './ChipsField';
import Field, { box, useFormField } from './Field';

/** A field whose control opens a sheet. `sheet(close)` draws that; `children` go under the control. */
export function SheetField({ label, hint, error, chosen, prompt = 'Choose', sheet, children }) {
  const [open, setOpen] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        label={`${label}: ${chosen ?? prompt}`}
        style={[box.plain, styles.control, error && box.faulty]}
        onPress={() => setOpen(true)}
      >
        <Text muted={!chosen}>{chosen ?? prompt}</Text>
        <Icon name="chevron-down" color={palette.grey} />
      </Touchable>
      {children}
      {open && sheet(() => setOpen(false))}
    </Field>
  );
}

/** For many options. With `many`, the chosen ones become removable chips. */
export default function PickerField({ name, label, hint, options, many }) {
  const { value, error, set } = useFormField(name);
  const picked = options.filter(([each]) => (many ? value.includes(each) : value === each));

  const sheet = (close) => (
    <Sheet title={label} onClose={close} footer={many && <Button title="Done" onPress={close} />}>
      <Chips
        label={label}
        options={options}
        many={many}
        value={value}
        onChange={(next) => {
          set(next);
          if (!many) close();
        }}
      />
    </Sheet>
  );

  const chosen = many ? (picked.length ? `${picked.length} chosen` : undefined) : picked[0]?.[1];
  return (
    <SheetField label={label} hint={hint} error={error} chosen={chosen} sheet={sheet}>
      {many && picked.length > 0 && (
        <Wrap>
          {picked.map(([each, title]) => (
            <Chip key={each} removable title={title} onPress={() => set(toggled(value, each))} />
          ))}
        </Wrap>
      )}
    </SheetField>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
});
