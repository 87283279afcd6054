import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { calendarFrom, cycled, lastMarked, repeated, weekStartOf } from '@rules/availability';
import { formatDate } from '@rules/time';
import { countOf } from '@rules/wording';
import Button, { ButtonRow, WIDE } from '@/components/Button';
import Card from '@/components/Card';
import Loaded from '@/components/Loaded';
import Month, { Legend } from '@/components/Month';
import Screen, { Body, Footer } from '@/components/Screen';
import { CLEAR_OF_TABS } from '@/components/TabBar';
import Text from '@/components/Text';
import { showToast } from '@/context/toast';
import { useInFront, useRefetchOnReturn } from '@/hooks/useInFront';
import { useMarks } from '@/hooks/useMarks';
import { useOffline } from '@/hooks/useOffline';

function byMonth(dates) {
  const months = {};
  for (const date of dates) (months[date.slice(0, 7)] ??= []).push(date);
  return Object.values(months);
}

/** Not at each tap, so that passing through "Full day" on the way to "Unavailable" alerts nobody. */
function useSaveOnLeaving({ changes, saving, save }) {
  const inFront = useInFront();
  const offline = useOffline();
  const tried = useRef(null);
  // Jobs says so if it fails.
  const send = useEffectEvent(() => save().catch(() => {}));
  const unsent = changes.length > 0 && JSON.stringify(changes);
  useEffect(() => {
    if (inFront) tried.current = null;
    if (inFront || offline || saving || !unsent || tried.current === unsent) return;
    tried.current = unsent;
    send();
  }, [inFront, offline, saving, unsent]);
}

function Calendar({ marks, booked }) {
  const dispatch = useDispatch();
  const { today, saved, slots, changes } = marks;
  const calendar = calendarFrom(today);
  const [touched, setTouched] = useState();
  useSaveOnLeaving(marks);

  const start = touched >= today ? touched : weekStartOf(lastMarked(saved, today) ?? today, today);
  const week = calendar.filter((date) => date >= start).slice(0, 7);
  const repeats = repeated(slots, calendar, start);

  function mark(next, weekStart) {
    marks.mark(next);
    setTouched(weekStart);
    const held = booked.filter((date) => next[date] && next[date] !== 'full').map((date) => formatDate(date));
    if (!held.length) return;
    const title = `You are still booked on ${held.join(', ')}`;
    dispatch(showToast({ tone: 'warn', title, body: 'To give a job up, contact your coordinator.' }));
  }

  return (
    <>
      <Body>
        <Card>
          <Text kind="small">
            You are offered jobs only on days that you mark. Tap a day, or a weekday for its column.
          </Text>
          <Legend />
        </Card>
        {byMonth(calendar).map((dates) => (
          <Month
            key={dates[0]}
            dates={dates}
            slots={slots}
            booked={booked}
            week={week}
            onDay={(date) => mark(cycled(slots, [date]), weekStartOf(date, today))}
            unsent={changes.some(({ date }) => dates.includes(date))}
            onRepeat={
              week.some((date) => dates.includes(date)) &&
              Object.keys(repeats).length > 0 &&
              (() => mark(repeats, start))
            }
            onMark={(next) => mark(next, dates[0])}
          />
        ))}
      </Body>
      {changes.length > 0 && (
        <Footer style={CLEAR_OF_TABS}>
          <ButtonRow>
            <Button guard look="plain" title="Undo" onPress={marks.discard} />
            <Button
              guard
              online
              busy={marks.saving}
              title={`Save ${countOf(changes.length, 'day')}`}
              style={WIDE}
              onPress={marks.save}
            />
          </ButtonRow>
        </Footer>
      )}
    </>
  );
}

export default function AvailabilityScreen() {
  const marks = useMarks();
  useRefetchOnReturn(marks.query);
  return (
    <Screen home title="Availability">
      <Loaded query={marks.query}>{({ booked }) => <Calendar marks={marks} booked={booked} />}</Loaded>
    </Screen>
  );
}
