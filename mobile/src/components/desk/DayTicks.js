import { useFormikContext } from 'formik';
import { StyleSheet, View } from 'react-native';
import { formatDate, weekdayOf } from '@rules/time';
import { palette } from '@/helpers/theme';
import { toggled } from '../form/ChipsField';
import Field, { useFormField } from '../form/Field';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import { termsOf } from './job-draft';
import { usePreview } from './Preview';

function Day({ date, ticked, free, onPress }) {
  const words = {
    centred: true,
    allowFontScaling: false,
    color: ticked ? palette.paper : palette.ink,
    style: styles.words,
  };
  const counted = ticked && free !== undefined;
  return (
    <Touchable
      role="checkbox"
      aria-checked={ticked}
      label={`${formatDate(date)}${counted ? `, ${free} free` : ''}`}
      style={styles.cell}
      onPress={onPress}
    >
      <View style={[styles.day, ticked && styles.ticked]}>
        <Icon name={ticked ? 'checkmark' : 'add'} size={14} color={words.color} />
        <Text kind="smallStrong" {...words}>{`${formatDate(date, 'ddd')}\n${formatDate(date, 'D MMM')}`}</Text>
        <Text kind="small" {...words}>
          {counted ? `${free} free` : '\u00a0'}
        </Text>
      </View>
    </Touchable>
  );
}

/** The days of a run, a week to a line, each with how many teachers are free for it. */
export default function DayTicks({ offered }) {
  const { values } = useFormikContext();
  const { value: unticked, set } = useFormField('unticked');
  const { error } = useFormField('dates');
  const counts = usePreview()?.days ?? [];
  const ticked = offered.filter((date) => !unticked.includes(date));
  return (
    <Field
      label={`Days (${ticked.length})`}
      hint="One teacher takes them all. Untick any that are not needed."
      error={termsOf(values).fields?.dates ?? error}
    >
      <View role="group" aria-label="Days" style={styles.weeks}>
        {/* A first day at a weekend takes Friday's place, so that each Monday starts a line. */}
        <View style={{ width: `${Math.min(weekdayOf(offered[0]), 4) * 20}%` }} />
        {offered.map((date) => (
          <Day
            key={date}
            date={date}
            ticked={ticked.includes(date)}
            free={counts.find((day) => day.date === date)?.free}
            onPress={() => set(toggled(unticked, date))}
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
  ticked: { borderColor: palette.leafDeep, backgroundColor: palette.leafFill },
  words: { fontSize: 12, lineHeight: 16 },
});
