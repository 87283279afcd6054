import { isOnOffer } from '@rules/catalogue';
import { heldUntil, isRun } from '@rules/wording';
import { useNow } from '@/hooks/useNow';
import Tag from '../Tag';

/** What a teacher should know about a job’s timing, above all before the one tap that takes it. */
export default function Cautions({ job }) {
  const now = useNow();
  const until = isOnOffer(job) && job.first_until > now && heldUntil(job, now);
  return (
    <>
      {until && <Tag tone="news" icon="hourglass-outline">{`Held for you until ${until}`}</Tag>}
      {isOnOffer(job) && job.starts_at <= now && now < job.ends_at && (
        <Tag tone="warn" icon="alarm-outline">{`Started at ${job.start_time}`}</Tag>
      )}
      {job.short_by_min > 0 && now < job.ends_at && (
        <Tag tone="warn" icon="alert-circle-outline">
          {`The journey between this and your other job ${isRun(job) ? 'on one of these days' : 'that day'} needs ${job.short_by_min} min more than you have`}
        </Tag>
      )}
    </>
  );
}
