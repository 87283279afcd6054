import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { calendarFrom, cycled, lastMarked, repeated, weekStartOf } from '@rules/availability';
import { AVAILABILITY_SLOTS } from '@rules/catalogue';
import { formatDate } from '@rules/time';
import { countOf } from '@rules/wording';
import { showToast } from '@/context/toast';
import { useHolidays } from '@/hooks/useHolidays';
import Button, { ButtonRow, WIDE } from '../Button';
import Card from '../Card';
import Month, { Legend } from '../Month';
import Notice from '../Notice';
import { Body, Footer } from '../Screen';
import Text from '../Text';

function byMonth(dates) {
  const months = {};
  for (const date of dates) (months[date.slice(0, 7)] ??= []).push(date);
  return Object.values(months);
}

function Clashes({ marks: { clashes, saved, slots, mark } }) {
  const settle = (chosen) => () => mark(Object.fromEntries(clashes.map((date) => [date, chosen[date]])));
  const lines = clashes.map((date) => `${formatDate(date)}: ${AVAILABILITY_SLOTS[saved[date]]}`);
  return (
    <Notice long title="Changed elsewhere while you were editing" detail={lines.join('\n')}>
      <Button small guard look="plain" title="Use theirs" onPress={settle(saved)} />
      <Button small guard look="plain" title="Keep mine" onPress={settle(slots)} />
    </Notice>
  );
}

/** The months of `marks`, which useMarksOver() gives. `words` are those that depend on whose calendar it is. */
export default function Calendar({ marks, booked, words, footerStyle }) {
  const dispatch = useDispatch();
  const { today, saved, slots, changes } = marks;
  const calendar = calendarFrom(today);
  const [touched, setTouched] = useState();
  const holidays = useHolidays();

  const start = touched >= today ? touched : weekStartOf(lastMarked(saved, today) ?? today, today);
  const week = calendar.filter((date) => date >= start).slice(0, 7);
  const repeats = repeated(slots, calendar, start, holidays);

  function mark(next, weekStart) {
    marks.mark(next);
    setTouched(weekStart);
    const held = booked.filter((date) => next[date] && next[date] !== 'full').map((date) => formatDate(date));
    if (!held.length) return;
    const title = `${words.stillBooked} ${held.join(', ')}`;
    dispatch(showToast({ tone: 'warn', title, body: words.giveUp }));
  }

  return (
    <>
      <Body>
        <Card>
          <Text kind="small">{`${words.intro} Tap a day, or a weekday for its column.`}</Text>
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
        <Footer style={footerStyle}>
          {marks.clashes.length ? (
            <Clashes marks={marks} />
          ) : (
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
          )}
        </Footer>
      )}
    </>
  );
}
