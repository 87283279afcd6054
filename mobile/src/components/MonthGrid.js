import { StyleSheet, View } from 'react-native';
import { datesOf, holidayOn } from '@rules/holidays';
import { weekdayOf } from '@rules/time';
import { palette } from '@/helpers/theme';
import { useHolidays } from '@/hooks/useHolidays';
import Text from './Text';

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const SEVENTH = 14.28;

/** Seven cells leave no room for text to grow with the system's size. */
export const CellText = ({ size, ...props }) => (
  <Text kind="strong" centred allowFontScaling={false} style={{ fontSize: size, lineHeight: size + 4 }} {...props} />
);

/**
 * `dates`, which follow on within a month, in weeks from Monday. `heading(weekday, itsDates)` and `day(date, holiday)`
 * draw the cells. Holidays are shaded, and named underneath.
 */
export default function MonthGrid({ dates, heading, day, style }) {
  const holidays = useHolidays().filter(({ from, to }) => from <= dates.at(-1) && to >= dates[0]);
  return (
    <View style={style}>
      <View style={styles.grid}>
        {WEEKDAYS.map((weekday, index) => (
          <View key={weekday} style={styles.cell}>
            {heading(
              weekday,
              dates.filter((date) => weekdayOf(date) === index),
            )}
          </View>
        ))}
        <View style={{ width: `${weekdayOf(dates[0]) * SEVENTH}%` }} />
        {dates.map((date) => {
          const holiday = holidayOn(date, holidays);
          return (
            <View key={date} style={[styles.cell, holiday && styles.shaded]}>
              {day(date, holiday)}
            </View>
          );
        })}
      </View>
      {holidays.length > 0 && (
        <Text kind="small" color={palette.amberDeep} style={[styles.key, styles.shaded]}>
          {holidays.map((holiday) => `${holiday.label}: ${datesOf(holiday)}`).join('\n')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: `${SEVENTH}%` },
  shaded: { borderRadius: 12, backgroundColor: palette.amberTint },
  key: { marginTop: 8, paddingHorizontal: 12, paddingVertical: 6 },
});
