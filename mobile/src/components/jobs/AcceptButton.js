import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { isRun } from '@rules/wording';
import { selectAccepting } from '@/context/board';
import { acceptJob } from '@/context/responses';
import { tones } from '@/helpers/theme';
import { usePressGuard } from '@/hooks/usePressGuard';
import { useSettled } from '@/hooks/useSettled';
import Button from '../Button';
import Icon from '../Icon';
import Text from '../Text';
import { stateWordsOf } from './states';

// Most replies come sooner than this, and drawing a spinner first would hold them up.
const SPINNER_AFTER_MS = 200;

/** As tall as the button that it replaces, so that nothing under it moves. A finger may still be aiming there. */
function Outcome({ words, tone }) {
  const { tint, text, icon } = tones[tone];
  const { ref } = usePressGuard();
  return (
    <View ref={ref} role="status" style={[styles.outcome, { backgroundColor: tint }]}>
      <Icon name={icon} color={text} />
      <Text kind="smallStrong" color={text}>
        {words}
      </Text>
    </View>
  );
}

/** Accept, or why there is none. */
export default function AcceptButton({ job, style }) {
  const dispatch = useDispatch();
  const progress = useSelector((state) => selectAccepting(state, job.id));
  const slow = useSettled(Boolean(progress), SPINNER_AFTER_MS, false);
  const [words, tone] = stateWordsOf(job) ?? [];

  if (progress === 'unsure') return <Outcome tone="warn" words="No reply yet. Checking whether it is yours…" />;
  if (words && !progress) return <Outcome words={words} tone={tone} />;
  return (
    <Button
      online
      title={isRun(job) ? `Accept all ${job.days.length} days` : 'Accept'}
      guard={`${job.version} ${job.days?.length}`}
      busy={Boolean(progress) && slow}
      style={style}
      onPress={() => void dispatch(acceptJob(job))}
    />
  );
}

const styles = StyleSheet.create({
  outcome: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: 26,
  },
});
