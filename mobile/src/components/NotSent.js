import { View } from 'react-native';
import Button from './Button';
import Notice from './Notice';
import { Wrap } from './Row';
import Tag from './Tag';

// A draft is never left to look like what the server has.

export const NotSentTag = () => (
  <Tag tone="warn" icon="create-outline">
    Not sent
  </Tag>
);

const Discard = ({ onPress }) => <Button guard small look="plain" title="Discard draft" onPress={onPress} />;

/** One line, which leaves room for a form above the keyboard. */
export const NotSentLine = ({ onDiscard }) => (
  <Wrap spread role="status">
    <View>
      <NotSentTag />
    </View>
    <Discard onPress={onDiscard} />
  </Wrap>
);

export default function NotSent({ detail = 'These changes are only on this device.', onDiscard, children }) {
  return (
    <Notice icon="create-outline" title="Not sent" detail={detail}>
      {children}
      <Discard onPress={onDiscard} />
    </Notice>
  );
}
