import { useState } from 'react';
import { Linking, Platform } from 'react-native';
import { headlineOf } from '@rules/wording';
import { useMakeOfferLinkMutation } from '@/context/mail-api';
import { copyText } from '@/helpers/clipboard';
import { useMe } from '@/hooks/useMe';
import Button, { ButtonRow } from '../Button';
import Text from '../Text';

// Apple's Messages wants an ampersand where the standard has a question mark.
const onApple = Platform.OS === 'ios' || /iPhone|iPad|Macintosh/.test(globalThis.navigator?.userAgent);
// A browser would block a new window once a reply has been waited for.
const openText = (phone, words) =>
  Linking.openURL(`sms:${phone}${onApple ? '&' : '?'}body=${encodeURIComponent(words)}`, '_self');

const COPIED_MS = 3000;

/** Text and Copy for one row of a call list: the job, with a link that lets this teacher accept it. */
export default function ShareOffer({ job, teacher }) {
  const { agency } = useMe();
  const [makeLink] = useMakeOfferLinkMutation();
  const [copied, setCopied] = useState(false);
  const [uncopied, setUncopied] = useState(null);

  async function words() {
    const { url } = await makeLink({ id: job.id, user_id: teacher.user_id }).unwrap();
    return `${agency.name}: ${headlineOf(job)}, ${job.school.name}. To accept or reject: ${url}`;
  }

  // A browser may refuse the clipboard after that wait. The words are shown instead, and a second tap copies them with no wait.
  async function copy() {
    const text = uncopied ?? (await words());
    const done = await copyText(text);
    setCopied(done);
    setUncopied(done ? null : text);
    setTimeout(() => setCopied(false), COPIED_MS);
  }

  return (
    <>
      <ButtonRow>
        {Boolean(teacher.phone) && (
          <Button
            small
            online
            look="plain"
            icon="chatbubble-outline"
            title="Text"
            label={`Text ${teacher.name}`}
            onPress={async () => openText(teacher.phone, await words())}
          />
        )}
        <Button
          small
          online
          look="plain"
          icon={copied ? 'checkmark' : 'copy-outline'}
          title={copied ? 'Copied' : 'Copy'}
          label={`${copied ? 'Copied' : 'Copy'} the offer for ${teacher.name}`}
          onPress={copy}
        />
      </ButtonRow>
      {Boolean(uncopied) && (
        <>
          <Text role="status" kind="smallStrong">
            Not copied. Tap Copy again, or select these words:
          </Text>
          <Text selectable kind="small">
            {uncopied}
          </Text>
        </>
      )}
    </>
  );
}
