import { StyleSheet, View } from 'react-native';
import { holidayOn } from '@rules/holidays';
import { formatDate, weekdayOf } from '@rules/time';
import { palette } from '@/helpers/theme';
import { useHolidays } from '@/hooks/useHolidays';
import { toggled } from '../form/ChipsField';
import Field from '../form/Field';
import Icon from '../Icon';
import { CellText } from '../MonthGrid';
import Touchable from '../Touchable';
import { ticked } from './job-draft';

function Day({ date, holiday, chosen, free, onPress }) {
  const color = chosen ? palette.paper : palette.ink;
  const count = chosen && free !== undefined && `${free} free`;
  return (
    <Touchable
      role="checkbox"
      aria-checked={chosen}
      label={[formatDate(date), count, holiday?.label].filter(Boolean).join(', ')}
      style={styles.cell}
      onPress={onPress}
    >
      <View style={[styles.day, holiday && styles.holiday, chosen && styles.ticked]}>
        <Icon name={chosen ? 'checkmark' : 'add'} size={14} color={color} />
        <CellText size={12} color={color}>{`${formatDate(date, 'ddd')}\n${formatDate(date, 'D MMM')}`}</CellText>
        <CellText kind="small" size={12} color={color}>
          {count || (holiday ? 'Holiday' : '\u00a0')}
        </CellText>
      </View>
    </Touchable>
  );
}

/** The days of a run, a week to a line. `counts` say how many teachers are free for each. */
export default function DayTicks({ offered, flipped, onChange, counts = [], error }) {
  const holidays = useHolidays();
  const dates = ticked(offered, flipped, holidays);
  return (
    <Field
      label={`Days (${dates.length})`}
      hint="One teacher takes them all. Untick any that are not needed."
      error={error}
    >
      <View role="group" aria-label="Days" style={styles.weeks}>
        {/* A first day at a weekend takes Friday's place, so that each Monday starts a line. */}
        <View style={{ width: `${Math.min(weekdayOf(offered[0]), 4) * 20}%` }} />
        {offered.map((date) => (
          <Day
            key={date}
            date={date}
            holiday={holidayOn(date, holidays)}
            chosen={dates.includes(date)}
            free={counts.find((day) => day.date === date)?.free}
            onPress={() => onChange(toggled(flipped, date))}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  weeks: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  cell: { width: '19.99%', padding: 2 },
  day: {
    alignItems: 'center',
    paddingVertical: 4,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.field,
  },
  holiday: { backgroundColor: palette.amberTint },
  ticked: { borderColor: palette.leafDeep, backgroundColor: palette.leafFill },
});
