import { useState } from 'react';
import Screen from '@/components/Screen';
import Segments from '@/components/Segments';
import PastRuns from '@/components/timesheets/PastRuns';
import ToPay from '@/components/timesheets/ToPay';

const SEGMENTS = { next: 'To pay', past: 'Past runs' };

export default function PayScreen() {
  const [segment, setSegment] = useState('next');
  const segments = <Segments label="Which pay runs" options={SEGMENTS} value={segment} onChange={setSegment} />;
  return (
    <Screen roomy title="Pay">
      {segment === 'next' ? (
        <ToPay header={segments} onClosed={() => setSegment('past')} />
      ) : (
        <PastRuns header={segments} />
      )}
    </Screen>
  );
}
