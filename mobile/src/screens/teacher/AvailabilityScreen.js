import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { AVAILABILITY_SLOTS } from '@rules/catalogue';
import { LIMITS } from '@rules/limits';
import { addDays, formatDate, londonDate } from '@rules/time';
import { countOf } from '@rules/wording';
import Button, { ButtonRow, WIDE } from '@/components/Button';
import Card from '@/components/Card';
import Loaded from '@/components/Loaded';
import Month, { Legend } from '@/components/Month';
import Screen, { Body, Footer } from '@/components/Screen';
import { CLEAR_OF_TABS } from '@/components/TabBar';
import Text from '@/components/Text';
import { useAvailabilityQuery, useSaveAvailabilityMutation } from '@/context/teacher-api';
import { showDone, showToast } from '@/context/toast';
import { useNow } from '@/hooks/useNow';

const CYCLE = Object.keys(AVAILABILITY_SLOTS);

function monthsFrom(today) {
  const months = {};
  for (let offset = 0; offset < LIMITS.calendarDays; offset++) {
    const date = addDays(today, offset);
    (months[date.slice(0, 7)] ??= []).push(date);
  }
  return Object.values(months);
}

/** Taps change nothing until Save, so that passing through "Full day" on the way to "Unavailable" alerts nobody. */
function Calendar({ days, booked }) {
  const dispatch = useDispatch();
  const today = londonDate(useNow());
  const [save] = useSaveAvailabilityMutation();
  const [edits, setEdits] = useState({});

  const saved = Object.fromEntries(days.map(({ date, slot }) => [date, slot]));
  const changes = Object.entries(edits)
    .filter(([date, slot]) => date >= today && saved[date] !== slot)
    .map(([date, slot]) => ({ date, slot }));

  const mark = (dates, slot) =>
    setEdits((old) => ({ ...old, ...Object.fromEntries(dates.map((date) => [date, slot])) }));

  function cycle(date) {
    const slot = CYCLE[(CYCLE.indexOf(edits[date] ?? saved[date]) + 1) % CYCLE.length];
    mark([date], slot);
    if (slot === 'full' || !booked.includes(date)) return;
    const title = `You are still booked on ${formatDate(date)}`;
    dispatch(showToast({ tone: 'warn', title, body: 'To give a job up, contact your coordinator.' }));
  }

  async function submit() {
    await save({ days: changes }).unwrap();
    // Days tapped while the save was on its way are still to be saved.
    setEdits((latest) => Object.fromEntries(Object.entries(latest).filter(([date, slot]) => edits[date] !== slot)));
    dispatch(showDone('Availability saved'));
  }

  return (
    <>
      <Body>
        <Card>
          <Text kind="small">Tap a day to change it. You are offered jobs only on days that you mark.</Text>
          <Legend />
        </Card>
        {monthsFrom(today).map((dates) => (
          <Month
            key={dates[0]}
            dates={dates}
            slots={{ ...saved, ...edits }}
            booked={booked}
            onCycle={cycle}
            onMark={mark}
          />
        ))}
      </Body>
      {changes.length > 0 && (
        <Footer style={CLEAR_OF_TABS}>
          <ButtonRow>
            <Button look="plain" title="Undo" onPress={() => setEdits({})} />
            <Button online title={`Save ${countOf(changes.length, 'day')}`} style={WIDE} onPress={submit} />
          </ButtonRow>
        </Footer>
      )}
    </>
  );
}

export default function AvailabilityScreen() {
  return (
    <Screen home title="Availability">
      <Loaded query={useAvailabilityQuery()}>{(availability) => <Calendar {...availability} />}</Loaded>
    </Screen>
  );
}
