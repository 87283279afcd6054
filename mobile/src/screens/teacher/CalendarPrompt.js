import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { isRunningOut, lastMarked, runningOutWords } from '@rules/availability';
import { countOf } from '@rules/wording';
import Button from '@/components/Button';
import Card from '@/components/Card';
import Lookout from '@/components/Lookout';
import NotSent from '@/components/NotSent';
import Row from '@/components/Row';
import { palette } from '@/helpers/theme';
import { useInFront } from '@/hooks/useInFront';
import { useMarks } from '@/hooks/useMarks';
import { useSettled } from '@/hooks/useSettled';

// Long enough for the save on leaving the calendar to have begun.
const LEAVING_MS = 400;

/** Says on Jobs why the calendar may be costing a teacher work. */
export default function CalendarPrompt() {
  const { query, today, saved, changes, saving, save, discard } = useMarks();
  const stuck = useSettled(useInFront() && changes.length > 0 && !saving, LEAVING_MS, false);

  if (changes.length) {
    const detail = `Your availability for ${countOf(changes.length, 'day')} is only on this device, so it does not count yet.`;
    return (
      <>
        <Lookout on={stuck} />
        {stuck && (
          <NotSent detail={detail} onDiscard={discard}>
            <Button small online busy={saving} title="Save now" onPress={save} />
          </NotSent>
        )}
      </>
    );
  }

  const last = lastMarked(saved, today);
  if (!query.data || !isRunningOut(last, today)) return null;
  const { title } = runningOutWords(last, today);
  return (
    <Card style={styles.slim}>
      <Row
        role="link"
        icon="calendar"
        color={palette.violet}
        title={title}
        detail="Mark more days to be offered jobs"
        onPress={() => router.navigate('/availability')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ slim: { paddingVertical: 8 } });
