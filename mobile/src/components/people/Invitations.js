import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { INVITATION_DAYS } from '@rules/profiles';
import { formatInstant } from '@rules/time';
import { countOf } from '@rules/wording';
import { useInviteAllMutation, useInviteMutation, useNotInQuery } from '@/context/people-api';
import { showDone } from '@/context/toast';
import { spokenPhone } from '@/helpers/links';
import { useMe } from '@/hooks/useMe';
import Button from '../Button';
import { useConfirm } from '../Confirm';
import Notice from '../Notice';
import Sheet from '../Sheet';
import LinkToSend from './LinkToSend';

const TERMS = `works once, within ${INVITATION_DAYS} days, and asks for the last four digits of their phone number`;

/** For the page of a teacher who has never signed in. */
export function Invite({ teacher: { user_id, email, phone, invited_at } }) {
  const dispatch = useDispatch();
  const [invite] = useInviteMutation();
  const [url, setUrl] = useState();

  async function make(send) {
    const made = await invite({ id: user_id, send, headers: { 'Idempotency-Key': randomUUID() } }).unwrap();
    if (made.sent) dispatch(showDone('Invitation on its way', email));
    else setUrl(made.url);
  }

  const invited = invited_at
    ? `Invited on ${formatInstant(invited_at, 'D MMM YYYY')}, for ${INVITATION_DAYS} days.`
    : 'They have not been invited.';
  return (
    <>
      <Notice icon="person-add" title="Not signed in yet" detail={`${invited} You can still ring and book them.`}>
        {useMe().mail?.available && <Button small online title="Email an invitation" onPress={() => make(true)} />}
        <Button small online look="plain" title="Get a link to text" onPress={() => make(false)} />
      </Notice>
      {url && (
        <Sheet title="Invitation link" onClose={() => setUrl(undefined)}>
          <LinkToSend url={url}>
            {`Text this to ${spokenPhone(phone)}. It ${TERMS}. It replaces any link that you texted before.`}
          </LinkToSend>
        </Sheet>
      )}
    </>
  );
}

/** With mail off, `onList` shows who needs a link. */
export function InviteAll({ onList }) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const canMail = useMe().mail?.available;
  const count = useNotInQuery().data?.uninvited;
  const [inviteAll] = useInviteAllMutation();
  const title = `Invite ${countOf(count, 'teacher')}?`;

  async function byMail() {
    const message = `Each is emailed a link that ${TERMS}. Those who are paused, or hold an invitation, are left out.`;
    if (!(await confirm({ title, message, yes: 'Send invitations', look: 'main' }))) return;
    await inviteAll().unwrap();
    dispatch(showDone('Invitations on their way'));
  }

  async function byText() {
    const message = 'This agency does not send email. Open each teacher, and get a link to text them.';
    if (await confirm({ title, message, yes: 'Show who is not in yet', look: 'main' })) onList();
  }

  if (!count) return null;
  return (
    <Button
      small
      online
      icon="mail-outline"
      title={count > 1 ? `Invite all ${count}` : 'Invite 1 teacher'}
      onPress={canMail ? byMail : byText}
    />
  );
}
