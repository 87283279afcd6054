import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { addDays, formatDate, weekdayOf } from '@rules/time';
import { palette, TOUCH } from '@/helpers/theme';
import { IconButton } from '../Button';
import Sheet from '../Sheet';
import Text from '../Text';
import Touchable from '../Touchable';

const firstOf = (date) => `${date.slice(0, 7)}-01`;
const daysOf = (first) =>
  Array.from({ length: 31 }, (_, index) => addDays(first, index)).filter((date) => firstOf(date) === first);

const Fixed = (props) => <Text kind="strong" centred allowFontScaling={false} style={styles.figure} {...props} />;

/** A month at a time, opening on `marked`. Only the dates that are `allowed` can be picked. */
export default function DateSheet({ title, marked, allowed = () => true, onPick, onClose, children }) {
  const [first, setFirst] = useState(firstOf(marked));
  function pick(date) {
    onPick(date);
    onClose();
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.months}>
        <IconButton icon="chevron-back" label="Month before" onPress={() => setFirst(firstOf(addDays(first, -1)))} />
        <Text kind="strong">{formatDate(first, 'MMMM YYYY')}</Text>
        <IconButton icon="chevron-forward" label="Month after" onPress={() => setFirst(firstOf(addDays(first, 31)))} />
      </View>
      <View style={styles.grid}>
        {['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'].map((weekday) => (
          <Fixed key={weekday} aria-hidden muted kind="small" style={styles.weekday}>
            {weekday}
          </Fixed>
        ))}
        <View style={{ width: `${weekdayOf(first) * SEVENTH}%` }} />
        {daysOf(first).map((date) => (
          <Touchable
            key={date}
            label={formatDate(date, 'dddd D MMMM')}
            disabled={!allowed(date)}
            style={[styles.day, date === marked && styles.marked]}
            onPress={() => pick(date)}
          >
            <Fixed {...(!allowed(date) && { kind: 'body', color: palette.outline })}>{Number(date.slice(8))}</Fixed>
          </Touchable>
        ))}
      </View>
      {children}
    </Sheet>
  );
}

const SEVENTH = 14.28;

const styles = StyleSheet.create({
  months: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  // Tall enough for six weeks, so that the arrows stay under the finger from month to month.
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start', height: 7 * TOUCH - 16, margin: -10 },
  weekday: { width: `${SEVENTH}%`, fontSize: 14, lineHeight: 20 },
  figure: { fontSize: 16, lineHeight: 22 },
  day: { width: `${SEVENTH}%`, height: TOUCH, justifyContent: 'center', borderRadius: 12 },
  marked: { backgroundColor: palette.meadow },
});
