import { useFormikContext } from 'formik';
import { countOf } from '@rules/wording';
import { usePreviewQuery } from '@/context/desk-api';
import { tones } from '@/helpers/theme';
import { useSettled } from '@/hooks/useSettled';
import Text from '../Text';
import { useTerms } from './job-draft';

const PAUSE_MS = 250;

/** Who matches the job in the form. Undefined until that is known for exactly what is in it. */
export function usePreview() {
  const { values } = useFormikContext();
  const { value } = useTerms();
  const terms = values.teacher ? undefined : value;
  const key = JSON.stringify(terms);
  const settled = useSettled(key, PAUSE_MS) === key;
  return usePreviewQuery(terms, { skip: !terms || !settled }).currentData;
}

function wordsFor({ matched, free, days }) {
  const span = days.length > 1 ? ` on all ${days.length} days` : '';
  if (span && !free) return `Nobody is free${span}. Once it is posted, you can offer the days separately.`;
  if (!matched) return 'No teacher matches yet. You can still post it, and book someone.';
  return `${countOf(matched, 'teacher')} ${matched === 1 ? 'matches' : 'match'}, and ${free} ${free === 1 ? 'is' : 'are'} free${span}.`;
}

/** Says before posting how many will hear of it. */
export default function Preview() {
  const preview = usePreview();
  if (!preview) return null;
  return (
    <Text role="status" kind="smallStrong" centred most={1.3} color={tones[preview.free ? 'good' : 'warn'].text}>
      {wordsFor(preview)}
    </Text>
  );
}
