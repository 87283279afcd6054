import { useState } from 'react';
import { copyText } from '@/helpers/clipboard';
import Button from '../Button';
import Text from '../Text';

/** A one-time link for a coordinator to pass on, under the words that explain it. */
export default function LinkToSend({ url, children }) {
  const [copied, setCopied] = useState(false);
  return (
    <>
      <Text>{children}</Text>
      <Text selectable kind="small">
        {url}
      </Text>
      <Button
        icon="copy-outline"
        title={copied ? 'Copied' : 'Copy link'}
        onPress={() => copyText(url).then(setCopied)}
      />
    </>
  );
}
