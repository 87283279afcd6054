import { StyleSheet, View } from 'react-native';
import { statusOf } from '@rules/applications';
import { formatInstant } from '@rules/time';
import { palette, tones } from '@/helpers/theme';
import Card from './Card';
import Icon from './Icon';
import Text from './Text';

export const APPLICATION_TONES = {
  draft: 'plain',
  submitted: 'news',
  in_review: 'news',
  info_needed: 'warn',
  approved: 'good',
  rejected: 'bad',
};

const TO_COME = { submitted: ['In review', 'Decision'], in_review: ['Decision'] };
const ICONS = { info_needed: 'warn', rejected: 'bad' };

function Step({ icon, color, title, detail, note, last }) {
  return (
    <View style={styles.step}>
      <View style={styles.rail}>
        <Icon name={icon} size={24} color={color} />
        {!last && <View style={styles.line} />}
      </View>
      <View style={[styles.words, !last && styles.spaced]}>
        <Text kind="strong">{title}</Text>
        <Text kind="small" muted>
          {detail}
        </Text>
        {Boolean(note) && <Text>{note}</Text>}
      </View>
    </View>
  );
}

/** Every step that an application has taken, then those still to come. */
export default function Timeline({ application: { timeline, status } }) {
  const steps = [
    ...timeline.map((step, index) => {
      const { icon, fill } = tones[ICONS[step.status] ?? 'good'];
      return {
        icon,
        color: fill,
        title: statusOf({
          ...step,
          withdrawn: step.status === 'rejected' && timeline[index - 1]?.status === 'approved',
        }),
        detail: formatInstant(step.at),
        note: step.note,
      };
    }),
    ...(TO_COME[status] ?? []).map((title) => ({
      icon: 'ellipse-outline',
      color: palette.outline,
      title,
      detail: 'To come',
    })),
  ];
  return (
    <Card title="Timeline">
      <View>
        {steps.map((step, index) => (
          <Step key={index} {...step} last={index === steps.length - 1} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: 12 },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: palette.line },
  words: { flex: 1 },
  spaced: { paddingBottom: 14 },
});
