import { itemsOf } from '@/context/api';
import { useMarkToldMutation, useUnopenedInfiniteQuery } from '@/context/desk-api';
import { ring, spokenPhone } from '@/helpers/links';
import Button from '../Button';
import Notice from '../Notice';

const NEWS = { cancelled: 'a cancellation', changed: 'a change', released: 'that they were released' };

/** Teachers who might still travel to a job that is off or has moved. */
export default function Unopened() {
  const query = useUnopenedInfiniteQuery();
  const [markTold] = useMarkToldMutation();
  return (
    <>
      {itemsOf(query.data).map(({ id, kind, name, phone, body }) => (
        <Notice key={id} tone="bad" icon="call" title={`${name} has not seen ${NEWS[kind]}`} detail={body}>
          {Boolean(phone) && (
            <Button small role="link" look="danger" title={`Call ${spokenPhone(phone)}`} onPress={() => ring(phone)} />
          )}
          <Button small online look="plain" title="I have told them" onPress={() => markTold({ id }).unwrap()} />
        </Notice>
      ))}
      {query.hasNextPage && (
        <Button small look="plain" title="Show more to call" onPress={() => query.fetchNextPage()} />
      )}
    </>
  );
}
