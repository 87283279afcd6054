import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { allMarked, cycled } from '@rules/availability';
import { AVAILABILITY_SLOTS } from '@rules/catalogue';
import { holidayOn, isSchoolDay } from '@rules/holidays';
import { formatDate } from '@rules/time';
import { palette, tones } from '@/helpers/theme';
import { useHolidays } from '@/hooks/useHolidays';
import { usePressGuard } from '@/hooks/usePressGuard';
import Button from './Button';
import Card from './Card';
import Icon from './Icon';
import MonthGrid, { CellText } from './MonthGrid';
import { NotSentTag } from './NotSent';
import { Wrap } from './Row';
import Text from './Text';
import Touchable from './Touchable';

// Each mark has its own word as well as its colour.
const MARKS = {
  full: { word: 'Full', ground: palette.leafFill, text: palette.paper },
  am: { word: 'AM', ground: palette.meadow, text: palette.ink },
  pm: { word: 'PM', ground: tones.news.tint, text: tones.news.text },
  none: { word: 'Off', ground: tones.bad.tint, text: tones.bad.text },
  unset: { word: '–', ground: palette.field, text: palette.ink },
  holiday: { word: 'Hol', ground: palette.amberTint, text: palette.amberDeep },
};

function Day({ date, holiday, slot, booked, ringed, onCycle }) {
  const { word, ground, text } = MARKS[slot ?? (holiday ? 'holiday' : 'unset')];
  const state = [AVAILABILITY_SLOTS[slot] ?? 'Not set', booked && 'booked', holiday?.label].filter(Boolean);
  const cycle = () => onCycle(date);
  // The Save bar may come up over it.
  const { ref } = usePressGuard();
  return (
    <GestureDetector gesture={Gesture.Tap().runOnJS(true).maxDistance(12).onStart(cycle)} touchAction="pan-y">
      <View
        ref={ref}
        accessible
        role="button"
        aria-label={`${formatDate(date, 'dddd D MMMM')}: ${state.join(', ')}`}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={cycle}
        style={styles.cell}
      >
        <View style={[styles.day, { backgroundColor: ground }, ringed && styles.ringed]}>
          <CellText size={16} color={text}>
            {Number(date.slice(8))}
          </CellText>
          <CellText size={12} color={text}>
            {word}
          </CellText>
          {booked && <Icon name="briefcase" size={10} color={text} style={styles.booked} />}
        </View>
      </View>
    </GestureDetector>
  );
}

export function Legend() {
  return (
    <Wrap>
      {Object.entries(AVAILABILITY_SLOTS).map(([slot, title]) => (
        <View key={slot} style={[styles.key, { backgroundColor: MARKS[slot].ground }]}>
          <Text kind="smallStrong" color={MARKS[slot].text}>
            {slot === 'none' ? `Off: ${title.toLowerCase()}` : title}
          </Text>
        </View>
      ))}
      <Icon name="briefcase" size={14} color={palette.ink} />
      <Text kind="smallStrong">Booked</Text>
    </Wrap>
  );
}

/**
 * `dates` are the days of one month that can be marked, `slots` maps a date to its mark, and the days of `week` are
 * ringed. `onDay(date)` is a tap on a day, `onMark(marks)` a change to many, and `onRepeat` is given to the month
 * whose week can be repeated.
 */
export default function Month({ dates, slots, booked, week, unsent, onDay, onMark, onRepeat }) {
  // Seven days of 44 points need all of a small phone's width.
  const narrow = useWindowDimensions().width < 360;
  const name = formatDate(dates[0], 'MMMM');
  const holidays = useHolidays();
  const unmarkedWeekdays = dates.filter((date) => isSchoolDay(date, holidays) && !slots[date]);

  function heading(weekday, itsDates) {
    // A holiday follows its column only once it has been marked by itself.
    const column = itsDates.filter((date) => slots[date] || !holidayOn(date, holidays));
    return (
      <Touchable
        label={`${weekday}s in ${name}`}
        disabled={!column.length}
        style={styles.cell}
        onPress={() => onMark(cycled(slots, column))}
      >
        <View style={styles.weekday}>
          <CellText size={12} color={palette.leafDeep}>
            {weekday.slice(0, 3)}
          </CellText>
        </View>
      </Touchable>
    );
  }

  const day = (date, holiday) => (
    <Day
      date={date}
      holiday={holiday}
      slot={slots[date]}
      booked={booked.includes(date)}
      ringed={week.includes(date)}
      onCycle={onDay}
    />
  );

  return (
    <Card style={[styles.month, narrow && styles.edgeToEdge]}>
      <View style={styles.header}>
        <Wrap spread>
          <Text kind="heading">{formatDate(dates[0], 'MMMM YYYY')}</Text>
          <Button
            small
            look="plain"
            title="Fill weekdays"
            label={`Fill weekdays in ${name}`}
            disabled={!unmarkedWeekdays.length}
            onPress={() => onMark(allMarked(unmarkedWeekdays, 'full'))}
          />
        </Wrap>
      </View>
      <MonthGrid dates={dates} heading={heading} day={day} />
      <View style={styles.header}>
        <Wrap spread>
          <Button
            small
            look="plain"
            title="Repeat this week"
            label={`Repeat this week of ${name}`}
            disabled={!onRepeat}
            onPress={onRepeat || undefined}
          />
          <View>{unsent && <NotSentTag />}</View>
        </Wrap>
        <Text kind="small" muted>
          Copies the ringed days to every later week. Days off stay off.
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  month: { paddingHorizontal: 6, paddingVertical: 12 },
  edgeToEdge: { marginHorizontal: -16 },
  header: { gap: 6, paddingHorizontal: 12 },
  cell: { padding: 2, cursor: 'pointer' },
  day: { height: 48, justifyContent: 'center', borderRadius: 12 },
  ringed: { borderWidth: 2, borderColor: palette.violet },
  weekday: { height: 40, justifyContent: 'center', borderRadius: 20, borderWidth: 1, borderColor: palette.meadow },
  booked: { position: 'absolute', top: 3, right: 4 },
  key: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: 10 },
});
