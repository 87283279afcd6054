import EmptyState from './EmptyState';
import { Body } from './Screen';

export default function PdfFailed() {
  return (
    <Body>
      <EmptyState
        icon="alert-circle-outline"
        title="This PDF could not be shown"
        detail="It may be damaged, or need a password. Save it to try another app."
      />
    </Body>
  );
}
