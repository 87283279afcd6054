import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { holidayOn } from '@rules/holidays';
import { addDays, formatDate, londonDate } from '@rules/time';
import { itemsOf } from '@/context/api';
import { BY_THE_CLOCK, useDeskJobsInfiniteQuery } from '@/context/desk-api';
import { useHolidays } from '@/hooks/useHolidays';
import { useNow } from '@/hooks/useNow';
import { useSearch } from '@/hooks/useSettled';
import { useWide } from '@/hooks/useWide';
import Button from '../Button';
import EmptyState from '../EmptyState';
import { SearchBox } from '../form/TextField';
import MailTrouble from '../mail/MailTrouble';
import PagedList from '../PagedList';
import { Wrap } from '../Row';
import Segments from '../Segments';
import Text from '../Text';
import DateSheet from './DateSheet';
import JobRow from './JobRow';

const SEGMENTS = { coming: 'Coming', open: 'Open', booked: 'Booked', past: 'Past' };
const EMPTY = {
  coming: { title: 'No jobs coming up', detail: 'Post one, and every teacher it suits is alerted at once.' },
  open: { title: 'No open jobs', detail: 'A job is here until a teacher accepts it or you book one.' },
  booked: { title: 'No booked jobs', detail: 'A job moves here when a teacher accepts it or you book one.' },
  past: { title: 'No past jobs', detail: 'Completed, unfilled and cancelled jobs are kept here.' },
};
const NONE_FOUND = { title: 'No jobs found', detail: 'Try fewer words, another date, or another of the four lists.' };

function DayHeading({ date, today, holiday, counts }) {
  const name = { [today]: 'Today, ', [addDays(today, 1)]: 'Tomorrow, ' }[date] ?? '';
  return (
    <View style={useWide() ? styles.tightDay : styles.day}>
      <Wrap spread>
        <Text kind="heading">{name + formatDate(date) + (holiday ? ` (${holiday.label})` : '')}</Text>
        {counts && <Text kind="smallStrong">{`${counts.open} open · ${counts.booked} booked`}</Text>}
      </Wrap>
    </View>
  );
}

function DateJump({ date, today, onChange }) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Button
        small
        look={date ? 'main' : 'plain'}
        icon="calendar-outline"
        title={date ? formatDate(date, 'D MMM') : 'Date'}
        label={date ? `Go to a date: ${formatDate(date, 'D MMM')}` : 'Go to a date'}
        onPress={() => setOpen(true)}
      />
      {open && (
        <DateSheet title="Go to a date" marked={date ?? today} onPick={onChange} onClose={close}>
          {date && <Button look="plain" title="Any date" onPress={() => close(onChange(undefined))} />}
        </DateSheet>
      )}
    </>
  );
}

/** Jobs under their days, with the means to find one. */
export default function DayBoard() {
  const wide = useWide();
  const today = londonDate(useNow());
  const holidays = useHolidays();
  const { search, ...typing } = useSearch();
  const [segment, setSegment] = useState('coming');
  const [date, setDate] = useState();

  // Past runs backwards, so there the date is where it ends.
  const query = useDeskJobsInfiniteQuery({ segment, search, [segment === 'past' ? 'to' : 'from']: date }, BY_THE_CLOCK);
  const jobs = itemsOf(query.currentData);
  const days = query.currentData?.pages.flatMap((page) => page.days) ?? [];

  const renderJob = ({ item, index }) => (
    <>
      {item.date !== jobs[index - 1]?.date && (
        <DayHeading
          date={item.date}
          today={today}
          holiday={holidayOn(item.date, holidays)}
          counts={days.find((day) => day.date === item.date)}
        />
      )}
      <JobRow job={item} />
    </>
  );

  const header = (
    <>
      <MailTrouble />
      <View style={wide ? styles.across : styles.down}>
        <View style={[styles.across, wide && styles.grow]}>
          <View style={styles.grow}>
            <SearchBox label="Search jobs" {...(wide && { placeholder: 'School, subject or teacher' })} {...typing} />
          </View>
          <DateJump date={date} today={today} onChange={setDate} />
        </View>
        <View style={wide && styles.segments}>
          <Segments label="Which jobs" options={SEGMENTS} value={segment} onChange={setSegment} />
        </View>
      </View>
    </>
  );

  return (
    <PagedList
      query={query}
      items={jobs}
      header={header}
      empty={<EmptyState icon="briefcase-outline" {...(search || date ? NONE_FOUND : EMPTY[segment])} />}
      renderItem={renderJob}
    />
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: 6, paddingBottom: 8, paddingHorizontal: 4 },
  tightDay: { paddingTop: 4, paddingBottom: 2, paddingHorizontal: 14 },
  across: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  down: { gap: 10 },
  grow: { flex: 1 },
  segments: { width: 320 },
});
