import { StyleSheet, View } from 'react-native';
import { formatDate } from '@rules/time';
import { isRun, lessonOf, timesOf, travelOf, whenOf } from '@rules/wording';
import { palette } from '@/helpers/theme';
import Icon from '../Icon';
import Text from '../Text';

export const MODE_ICONS = { car: 'car-outline', transit: 'bus-outline', bike: 'bicycle-outline', walk: 'walk-outline' };

const Line = ({ icon, children }) => (
  <View style={styles.line}>
    <Icon name={icon} size={16} />
    <Text kind="small">{children}</Text>
  </View>
);

/** What, where and when, beside a leaf from a calendar. */
export default function JobSummary({ job }) {
  return (
    <View style={styles.summary}>
      <View aria-hidden style={styles.leaf}>
        <Text kind="smallStrong" allowFontScaling={false} color={palette.paper} style={styles.weekday}>
          {formatDate(job.date, 'ddd').toUpperCase()}
        </Text>
        <Text kind="strong" allowFontScaling={false} style={styles.day}>
          {formatDate(job.date, 'D')}
        </Text>
      </View>
      <View style={styles.words}>
        <Text kind="heading" role={undefined} aria-level={undefined}>
          {lessonOf(job)}
        </Text>
        <Line
          icon={job.favourite ? 'heart' : 'school-outline'}
        >{`${job.school.name}${job.favourite ? ' (favourite)' : ''}`}</Line>
        {isRun(job) && <Line icon="calendar-outline">{whenOf(job)}</Line>}
        <Line icon="time-outline">{isRun(job) ? `${timesOf(job)} each day` : whenOf(job)}</Line>
        {job.travel_mode && <Line icon={MODE_ICONS[job.travel_mode]}>{travelOf(job)}</Line>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  leaf: { width: 50, overflow: 'hidden', borderRadius: 12, backgroundColor: palette.violetTint },
  weekday: { fontSize: 12, lineHeight: 20, textAlign: 'center', backgroundColor: palette.violet },
  day: { fontSize: 22, lineHeight: 36, textAlign: 'center' },
  words: { flex: 1, gap: 3 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
