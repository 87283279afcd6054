import { useState } from 'react';
import { formatInstant } from '@rules/time';
import { countOf } from '@rules/wording';
import { useMailTroubleQuery, useRetryMailMutation } from '@/context/mail-api';
import Button from '../Button';
import Contact from '../Contact';
import Notice from '../Notice';
import Sheet from '../Sheet';
import Text from '../Text';

/** Warns coordinators that teachers who rely on email have not heard, and lists whom to ring. */
export default function MailTrouble() {
  const { data } = useMailTroubleQuery(undefined, { pollingInterval: 60_000 });
  const [retry] = useRetryMailMutation();
  const [listing, setListing] = useState(false);
  if (!data?.advice) return null;
  const [since, next] = [data.failing_since, data.retry_at].map((instant) => formatInstant(instant, 'ddd HH:mm'));
  return (
    <>
      <Notice
        icon="mail-unread"
        title={`${countOf(data.waiting, 'email')} could not be sent`}
        detail={`${data.advice}\nFailing since ${since}. Next try ${next}.\n${data.reason}`}
      >
        {data.to_ring.length > 0 && <Button small title="Whom to ring" onPress={() => setListing(true)} />}
        <Button small online look="plain" title="Try again now" onPress={() => retry().unwrap()} />
      </Notice>
      {listing && (
        <Sheet title="Whom to ring" onClose={() => setListing(false)}>
          <Text>Their email is waiting. The most urgent come first.</Text>
          {data.to_ring.map(({ user_id, name, phone, about }) => (
            <Contact key={user_id} name={`${name}: ${about}`} phone={phone} />
          ))}
        </Sheet>
      )}
    </>
  );
}
