import { useDispatch } from 'react-redux';
import { heldUntil } from '@rules/wording';
import { useOpenToAllMutation } from '@/context/desk-api';
import { showToast } from '@/context/toast';
import { useNow } from '@/hooks/useNow';
import Button from '../Button';
import Notice from '../Notice';
import { outcomeOf } from './status';
import { scopeOf } from './WhichDays';

/** For whom an open job is held, and until when. */
export default function AskedFirst({ job }) {
  const dispatch = useDispatch();
  const [openToAll] = useOpenToAllMutation();
  const now = useNow();
  if (!job.first_until) return null;

  const names = job.asked_first.map(({ name, said_no }) => (said_no ? `${name} (said no)` : name));
  async function offer() {
    dispatch(showToast(outcomeOf(await openToAll(scopeOf(job)).unwrap(), 'Offered to everyone')));
  }
  return (
    <Notice
      tone="news"
      icon="hourglass"
      title={`Held until ${heldUntil(job, now)}`}
      detail={`Asked first: ${names.join(', ')}. Nobody else can see it yet.`}
    >
      <Button guard small online look="accent" title="Offer to everyone now" onPress={offer} />
    </Notice>
  );
}
