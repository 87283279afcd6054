import Button from './Button';
import Notice from './Notice';
import Tag from './Tag';

// A draft is never left to look like what the server has.

export const NotSentTag = () => (
  <Tag tone="warn" icon="create-outline">
    Not sent
  </Tag>
);

export default function NotSent({ detail = 'These changes are only on this device.', onDiscard, children }) {
  return (
    <Notice icon="create-outline" title="Not sent" detail={detail}>
      {children}
      <Button guard small look="plain" title="Discard draft" onPress={onDiscard} />
    </Notice>
  );
}
