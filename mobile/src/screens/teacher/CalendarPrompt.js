import { router } from 'expo-router';
import { isRunningOut, runningOutWords } from '@rules/availability';
import { countOf } from '@rules/wording';
import Button from '@/components/Button';
import Notice from '@/components/Notice';
import NotSent from '@/components/NotSent';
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
      stuck && (
        <NotSent detail={detail} onDiscard={discard}>
          <Button small online busy={saving} title="Save now" onPress={save} />
        </NotSent>
      )
    );
  }

  const last = query.data && Object.keys(saved).at(-1);
  if (!query.data || !isRunningOut(last, today)) return null;
  const { title } = runningOutWords(last, today);
  return (
    <Notice tone="news" icon="calendar" title={title}>
      <Button small role="link" look="plain" title="Mark more days" onPress={() => router.navigate('/availability')} />
    </Notice>
  );
}
