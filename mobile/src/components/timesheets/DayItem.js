import { StyleSheet, View } from 'react-native';
import { LOW_RATING } from '@rules/claims';
import { formatDate } from '@rules/time';
import { timesOf } from '@rules/wording';
import { useWide } from '@/hooks/useWide';
import ListItem, { Cell } from '../ListItem';
import { useSheet } from '../SheetHost';
import Text from '../Text';
import DayActions from './DayActions';
import { Differences } from './DayDetails';
import DaySheet from './DaySheet';
import DayTag from './DayTag';
import Rating from './Rating';
import { claimOf, nameOn } from './wording';

/** What needs a second look, the most pressing first, since a line at a desk may have room for only that. */
function Remarks({ day: { differences, feedback, note, status, coordinator_note }, wide }) {
  const notes = [status !== 'approved' && coordinator_note && `Query: ${coordinator_note}`, note].filter(Boolean);
  const low = feedback?.rating <= LOW_RATING;
  return (
    <Cell share={5}>
      <Differences differences={wide && differences.length ? [differences.join(' · ')] : differences} />
      {low && <Rating rating={feedback.rating} />}
      {notes.length > 0 && <Text kind="small">{notes.join(wide ? ' · ' : '\n')}</Text>}
    </Cell>
  );
}

function DayItem({ day }) {
  const wide = useWide();
  const show = useSheet();
  const { job } = day;
  return (
    <ListItem
      testID={`day-${job.id}`}
      onPress={() => show((close) => <DaySheet day={day} onClose={close} />)}
      actions={
        <View style={wide && styles.actions}>
          <DayActions small={wide} day={day} />
        </View>
      }
    >
      <Cell share={3}>
        <Text kind={wide ? 'smallStrong' : 'strong'}>{nameOn(day)}</Text>
      </Cell>
      <Cell share={4}>
        <Text kind="small" muted>{`${formatDate(job.date)} · ${job.school.name}`}</Text>
      </Cell>
      {!(wide && day.id) && (
        <Cell share={4}>
          <Text kind="small">{`Booked ${timesOf(job)}`}</Text>
        </Cell>
      )}
      {day.id && (
        <Cell share={4}>
          <Text kind="small">{wide ? claimOf(day) : `Claimed ${claimOf(day)}`}</Text>
        </Cell>
      )}
      <Cell width={180}>
        <DayTag status={day.status} hours={day.hours} />
      </Cell>
      <Remarks day={day} wide={wide} />
    </ListItem>
  );
}

/** The props that make a PagedList one of days. */
export const AS_DAYS = { keyExtractor: (day) => day.job_id, renderItem: ({ item }) => <DayItem day={item} /> };

const styles = StyleSheet.create({
  actions: { minWidth: 172, alignItems: 'flex-end' },
});
