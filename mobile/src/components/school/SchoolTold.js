import { router } from 'expo-router';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { formatInstant } from '@rules/time';
import { useConfirmationQuery } from '@/context/school-api';
import { showDone } from '@/context/toast';
import { copyText } from '@/helpers/clipboard';
import { palette } from '@/helpers/theme';
import Button, { ButtonRow } from '../Button';
import Card from '../Card';
import Loaded from '../Loaded';
import Row from '../Row';
import Text from '../Text';

const TITLE = 'School’s confirmation';

const STATES = {
  sent: ({ sent_at }) => ({ icon: 'checkmark', title: `Emailed ${formatInstant(sent_at)}` }),
  waiting: () => ({ icon: 'time-outline', title: 'Email waiting to go' }),
  refused: () => ({ icon: 'alert-circle', color: palette.redDeep, title: 'Email refused' }),
  not_sent: () => ({ icon: 'mail-outline', title: 'Not emailed' }),
};

function adviceOn({ mail, contacts }) {
  if (!mail) return 'Mail is off. Copy the confirmation, and send it to the school yourself.';
  if (!contacts.length) return 'Not emailed: no contact at this school has Send confirmations on.';
  const waiting = contacts.some(({ state }) => state === 'waiting');
  return waiting && 'It goes about two minutes after the last change, so a slip can be put right first.';
}

/** For a coordinator's job page: whether the school has been told who is coming, and the same words to copy. */
export default function SchoolTold({ job }) {
  const dispatch = useDispatch();
  const query = useConfirmationQuery(job.id);
  const confirmation = query.currentData;
  const [shown, setShown] = useState(false);
  if (!confirmation && query.isError && job.assigned_to)
    return (
      <Card title={TITLE}>
        <Loaded query={query} />
      </Card>
    );
  if (!confirmation?.text) return null;
  const { mail, contacts, text } = confirmation;
  const advice = adviceOn(confirmation);

  async function copy() {
    if (await copyText(text)) return dispatch(showDone('Confirmation copied'));
    setShown(true);
    throw new Error('Not copied. Select the words, and copy them yourself');
  }
  const editSchool = () => router.push({ pathname: '/school-form', params: { id: job.school_id } });

  return (
    <Card title={TITLE}>
      {contacts.map((contact) => (
        <Row
          key={contact.email}
          detail={[contact.email, contact.refusal].filter(Boolean).join('\n')}
          {...STATES[contact.state](contact)}
        />
      ))}
      {advice && (
        <Text kind="small" muted>
          {advice}
        </Text>
      )}
      <ButtonRow>
        <Button small look="plain" icon="copy-outline" title="Copy confirmation" onPress={copy} />
        <Button small look="plain" title={shown ? 'Hide it' : 'Read it'} onPress={() => setShown(!shown)} />
        {mail && contacts.every(({ state }) => state === 'refused') && (
          <Button small look="plain" title="Edit contacts" onPress={editSchool} />
        )}
      </ButtonRow>
      {shown && (
        <Text selectable kind="small">
          {text.trim()}
        </Text>
      )}
    </Card>
  );
}
