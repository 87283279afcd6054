import { useEffect, useEffectEvent, useRef } from 'react';
import Loaded from '@/components/Loaded';
import Calendar from '@/components/people/Calendar';
import Screen from '@/components/Screen';
import { CLEAR_OF_TABS } from '@/components/TabBar';
import { useInFront, useRefetchOnReturn } from '@/hooks/useInFront';
import { useMarks } from '@/hooks/useMarks';
import { useOffline } from '@/hooks/useOffline';

const WORDS = {
  intro: 'You are offered jobs only on days that you mark.',
  stillBooked: 'You are still booked on',
  giveUp: 'To give a job up, contact your coordinator.',
};

/** Not at each tap, so that passing through "Full day" on the way to "Unavailable" alerts nobody. */
function useSaveOnLeaving({ query, changes, saving, save }) {
  const inFront = useInFront();
  const offline = useOffline();
  const tried = useRef(null);
  // Jobs says so if it fails.
  const send = useEffectEvent(() => save().catch(() => {}));
  const unsent = query.currentData && changes.length > 0 && JSON.stringify(changes);
  useEffect(() => {
    if (inFront) tried.current = null;
    if (inFront || offline || saving || !unsent || tried.current === unsent) return;
    tried.current = unsent;
    send();
  }, [inFront, offline, saving, unsent]);
}

export default function AvailabilityScreen() {
  const marks = useMarks();
  useRefetchOnReturn(marks.query);
  useSaveOnLeaving(marks);
  return (
    <Screen home title="Availability">
      <Loaded query={marks.query}>
        {({ booked }) => <Calendar marks={marks} booked={booked} words={WORDS} footerStyle={CLEAR_OF_TABS} />}
      </Loaded>
    </Screen>
  );
}
