import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { addDays, formatDate } from '@rules/time';
import { palette, TOUCH } from '@/helpers/theme';
import { IconButton } from '../Button';
import MonthGrid, { CellText } from '../MonthGrid';
import Sheet from '../Sheet';
import Text from '../Text';
import Touchable from '../Touchable';

const firstOf = (date) => `${date.slice(0, 7)}-01`;
const daysOf = (first) =>
  Array.from({ length: 31 }, (_, index) => addDays(first, index)).filter((date) => firstOf(date) === first);

const heading = (weekday) => (
  <CellText aria-hidden muted kind="small" size={14}>
    {weekday.slice(0, 3)}
  </CellText>
);

/** A month at a time, opening on `marked`. Only the dates that are `allowed` can be picked. */
export default function DateSheet({ title, marked, allowed = () => true, onPick, onClose, children }) {
  const [first, setFirst] = useState(firstOf(marked));
  function pick(date) {
    onPick(date);
    onClose();
  }
  const day = (date, holiday) => (
    <Touchable
      label={[formatDate(date, 'dddd D MMMM'), holiday?.label].filter(Boolean).join(', ')}
      disabled={!allowed(date)}
      style={[styles.day, date === marked && styles.marked]}
      onPress={() => pick(date)}
    >
      <CellText size={16} {...(!allowed(date) && { kind: 'body', color: palette.outline })}>
        {Number(date.slice(8))}
      </CellText>
    </Touchable>
  );
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.months}>
        <IconButton icon="chevron-back" label="Month before" onPress={() => setFirst(firstOf(addDays(first, -1)))} />
        <Text kind="strong">{formatDate(first, 'MMMM YYYY')}</Text>
        <IconButton icon="chevron-forward" label="Month after" onPress={() => setFirst(firstOf(addDays(first, 31)))} />
      </View>
      <MonthGrid dates={daysOf(first)} heading={heading} day={day} style={styles.grid} />
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  // Tall enough for six weeks and three holidays' names, so that the arrows stay under the finger from month to month.
  grid: { minHeight: 6 * TOUCH + 100, marginHorizontal: -10, marginTop: -10 },
  day: { height: TOUCH, justifyContent: 'center', borderRadius: 12 },
  marked: { backgroundColor: palette.meadow },
});
