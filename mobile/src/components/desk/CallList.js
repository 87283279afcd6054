import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { rejectionForm } from '@rules/forms';
import { itemsOf } from '@/context/api';
import { useReachGroupInfiniteQuery, useReachQuery, useSaidNoMutation } from '@/context/desk-api';
import { showDone } from '@/context/toast';
import { ring, spokenPhone } from '@/helpers/links';
import { palette } from '@/helpers/theme';
import Button, { ButtonRow } from '../Button';
import Card from '../Card';
import NoteSheet from '../form/NoteSheet';
import Loaded from '../Loaded';
import ShareOffer from '../mail/ShareOffer';
import { Wrap } from '../Row';
import { useSheet } from '../SheetHost';
import Tag from '../Tag';
import Text from '../Text';
import { BookSheet } from './booking';

const NEWS = {
  not_reached: ['Not reached', 'warn'],
  emailed: ['Emailed', 'plain'],
  delivered: ['Delivered', 'plain'],
  opened: ['Opened', 'news'],
};
const AT_FIRST = 4;
const MORE = 15;

function SaidNoSheet({ job, teacher: { user_id, name }, onClose }) {
  const dispatch = useDispatch();
  const [saidNo] = useSaidNoMutation();
  async function submit({ reason }) {
    await saidNo({ id: job.id, user_id, reason }).unwrap();
    dispatch(showDone(`${name} is off the list`));
  }
  return (
    <NoteSheet
      title={`${name} said no`}
      message="The job leaves their list. You can still book them if they change their mind."
      schema={rejectionForm}
      name="reason"
      label="Reason (optional)"
      action="Take them off the list"
      onSubmit={submit}
      onClose={onClose}
    />
  );
}

function Candidate({ job, teacher }) {
  const { user_id, name, phone, news, favourite, travel_min } = teacher;
  const [heard, tone] = NEWS[news];
  const show = useSheet();
  const book = () => show((close) => <BookSheet job={job} teacher={teacher} onClose={close} />);
  const detail = [
    phone && spokenPhone(phone),
    travel_min && `${travel_min} min away`,
    favourite && 'Favours this school',
  ];
  return (
    <View testID={`ring-${user_id}`} style={styles.candidate}>
      <View>
        <Wrap spread>
          <Text kind="strong">{name}</Text>
          <Tag tone={tone}>{heard}</Tag>
        </Wrap>
        <Text kind="small" muted>
          {detail.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <Wrap>
        <ButtonRow>
          {Boolean(phone) && (
            <Button small role="link" icon="call" title="Call" label={`Call ${name}`} onPress={() => ring(phone)} />
          )}
          <Button small online look="accent" title="Book" label={`Book ${name}`} onPress={book} />
          <Button
            small
            online
            look="plain"
            title="Said no"
            label={`${name} said no`}
            onPress={() => show((close) => <SaidNoSheet job={job} teacher={teacher} onClose={close} />)}
          />
        </ButtonRow>
        <ShareOffer job={job} teacher={teacher} />
      </Wrap>
    </View>
  );
}

/** Everyone who matches an open job, is free and has not answered, the likeliest first. */
export default function CallList({ job }) {
  const query = useReachGroupInfiniteQuery({ id: job.id, group: 'to_ring' });
  const total = useReachQuery(job.id).data?.to_ring;
  const [shown, setShown] = useState(AT_FIRST);
  const teachers = itemsOf(query.currentData);
  function showMore() {
    setShown(shown + MORE);
    return query.hasNextPage && shown + MORE > teachers.length && query.fetchNextPage();
  }
  return (
    <Card title={total ? `To ring (${total})` : 'To ring'}>
      <Loaded query={query}>
        {() =>
          teachers.length ? (
            teachers.slice(0, shown).map((teacher) => <Candidate key={teacher.user_id} job={job} teacher={teacher} />)
          ) : (
            <Text>Nobody who matches is left to ring. “Book a teacher” lists everyone else, best fit first.</Text>
          )
        }
      </Loaded>
      {(teachers.length > shown || query.hasNextPage) && (
        <Button small look="plain" title="Show more to ring" onPress={showMore} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  candidate: { gap: 8, paddingTop: 12, borderTopWidth: 1, borderColor: palette.line },
});
