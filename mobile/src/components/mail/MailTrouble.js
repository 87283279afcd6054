import { formatInstant } from '@rules/time';
import { countOf } from '@rules/wording';
import { useMailTroubleQuery } from '@/context/mail-api';
import Notice from '../Notice';

/** Warns coordinators that teachers who rely on email may not have heard. */
export default function MailTrouble() {
  const { data } = useMailTroubleQuery(undefined, { pollingInterval: 60_000 });
  if (!data?.failing_since) return null;
  const since = formatInstant(data.failing_since, 'ddd HH:mm');
  return (
    <Notice
      icon="mail-unread"
      title={`${countOf(data.waiting, 'email')} could not be sent`}
      detail={`Failing since ${since}, and still being tried. Ring or text about anything urgent.\n${data.reason}`}
    />
  );
}
