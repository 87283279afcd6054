import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { countOf } from '@rules/wording';
import { itemsOf } from '@/context/api';
import { useBarMutation, useBarredInfiniteQuery, useUnbarMutation } from '@/context/school-api';
import { showDone } from '@/context/toast';
import { palette } from '@/helpers/theme';
import Button, { IconButton } from '../Button';
import Card from '../Card';
import Loaded from '../Loaded';
import Notice from '../Notice';
import BookingRow from '../people/BookingRow';
import TeacherSheet from '../people/TeacherSheet';
import Row from '../Row';
import Text from '../Text';

function Entry({ school, entry: { user_id, name, email, bookings } }) {
  const dispatch = useDispatch();
  const [unbar] = useUnbarMutation();

  async function remove() {
    await unbar({ id: school.id, user_id }).unwrap();
    dispatch(showDone(`${name} can be sent here again`));
  }

  return (
    <>
      <Row icon="ban" title={name} detail={email}>
        <IconButton guard icon="trash-outline" color={palette.redDeep} label={`Remove ${name}`} onPress={remove} />
      </Row>
      {bookings.length > 0 && (
        <Notice title={`${countOf(bookings.length, 'booking')} to replace`} detail={`${name} is still due here:`} />
      )}
      {bookings.map((job) => (
        <BookingRow key={job.id} job={job} />
      ))}
    </>
  );
}

/** The teachers whom a school has asked not to be sent. */
export default function DoNotSend({ school }) {
  const dispatch = useDispatch();
  const query = useBarredInfiniteQuery({ id: school.id });
  const [bar] = useBarMutation();
  const [picking, setPicking] = useState(false);

  async function add({ user_id, name }) {
    await bar({ id: school.id, user_id })
      .unwrap()
      .finally(() => setPicking(false));
    dispatch(showDone(`${name} will not be sent here`));
  }

  return (
    <Card title="Do not send">
      <Text kind="small" muted>
        These teachers are not offered this school’s jobs, and cannot be booked for them. They are not told.
      </Text>
      <Loaded query={query}>
        {(data) => itemsOf(data).map((entry) => <Entry key={entry.user_id} school={school} entry={entry} />)}
      </Loaded>
      {query.hasNextPage && <Button small look="plain" title="Show more" onPress={() => query.fetchNextPage()} />}
      <Button online look="plain" icon="person-remove-outline" title="Add a name" onPress={() => setPicking(true)} />
      {picking && <TeacherSheet title="Do not send" onPick={add} onClose={() => setPicking(false)} />}
    </Card>
  );
}
