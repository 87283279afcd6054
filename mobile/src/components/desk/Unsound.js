import { StyleSheet, View } from 'react-native';
import { formatDate } from '@rules/time';
import { tones } from '@/helpers/theme';
import { Wrap } from '../Row';
import Text from '../Text';
import Replace from './Replace';
import { useUrgency } from './status';

/** Goes under a booking in any list: why its holder should not work it, if so, and the way to replace them. */
export default function Unsound({ job }) {
  const { tint, text } = tones[useUrgency()(job)];
  if (!job.unsound) return null;
  return (
    <View style={[styles.strip, { backgroundColor: tint }]}>
      <Wrap spread>
        <Text kind="smallStrong" color={text} style={styles.words}>
          {job.unsound.words}
        </Text>
        <Replace listed small look="plain" label={`Replace on ${formatDate(job.date)}`} job={job} />
      </Wrap>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingVertical: 6, paddingLeft: 14, paddingRight: 6, borderRadius: 12 },
  words: { flexGrow: 1, flexBasis: 110 },
});
