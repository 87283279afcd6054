import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Linking, Platform } from 'react-native';
import { headlineOf } from '@rules/wording';
import { useMakeOfferLinkMutation } from '@/context/mail-api';
import { useMe } from '@/hooks/useMe';
import Button, { ButtonRow } from '../Button';
import Text from '../Text';

// Apple's Messages wants an ampersand where the standard has a question mark.
const onApple = Platform.OS === 'ios' || /iPhone|iPad|Macintosh/.test(globalThis.navigator?.userAgent);
const openText = (phone, words) =>
  Linking.openURL(`sms:${phone}${onApple ? '&' : '?'}body=${encodeURIComponent(words)}`);

/** Text and Copy for one row of a call list: the job, with a link that lets this teacher accept it. */
export default function ShareOffer({ job, teacher }) {
  const { agency } = useMe();
  const [makeLink, { data: link }] = useMakeOfferLinkMutation();
  const [copied, setCopied] = useState();

  const wordsWith = ({ url }) => `${agency.name}: ${headlineOf(job)}, ${job.school.name}. To accept or reject: ${url}`;
  const words = async () => wordsWith(link ?? (await makeLink({ id: job.id, user_id: teacher.user_id }).unwrap()));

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
          onPress={async () => setCopied(await setStringAsync(await words()))}
        />
      </ButtonRow>
      {/* A browser may refuse the clipboard once a reply has been waited for. The second tap has no wait. */}
      {copied === false && (
        <Text selectable kind="small">
          {wordsWith(link)}
        </Text>
      )}
    </>
  );
}
