import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { acceptJob } from '@/context/responses';
import { tones } from '@/helpers/theme';
import { useSteady } from '@/hooks/useSettled';
import Button from '../Button';
import Icon from '../Icon';
import Text from '../Text';
import { STANDINGS } from './states';

/** As tall as the button that it replaces, so that nothing under it moves. */
function Standing({ words, tone }) {
  const { tint, text, icon } = tones[tone];
  return (
    <View role="status" style={[styles.standing, { backgroundColor: tint }]}>
      <Icon name={icon} color={text} />
      <Text kind="smallStrong" color={text}>
        {words}
      </Text>
    </View>
  );
}

/** Accept, or why there is none. `place` says where it is on the screen, so that it can tell when it has moved. */
export default function AcceptButton({ job, place = '', style }) {
  const dispatch = useDispatch();
  const progress = useSelector((state) => state.board.accepts[job.id]);
  const steady = useSteady(`${place} ${job.version} ${job.state}`);

  if (progress === 'unsure') return <Standing tone="warn" words="No reply yet. Checking whether it is yours…" />;
  if (job.state !== 'available' && !progress)
    return <Standing words={STANDINGS[job.state][0]} tone={STANDINGS[job.state][1]} />;
  return (
    <Button
      online
      title="Accept"
      deaf={!steady}
      busy={Boolean(progress)}
      style={style}
      onPress={() => void dispatch(acceptJob(job))}
    />
  );
}

const styles = StyleSheet.create({
  standing: {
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
