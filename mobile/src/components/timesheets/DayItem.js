import { StyleSheet, View } from 'react-native';
import { claimOf, hasClaim, hoursOf, isSettled, LOW_RATING } from '@rules/claims';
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
import Payments from './Payments';
import Rating from './Rating';
import { nameOn } from './wording';

const LowRating = ({ day: { feedback } }) => feedback?.rating <= LOW_RATING && <Rating rating={feedback.rating} />;

function Remarks({ day: { differences, note, status, coordinator_note, by_coordinator }, wide }) {
  const query = !isSettled(status) && coordinator_note && `Query: ${coordinator_note}`;
  const notes = [by_coordinator && 'Entered by a coordinator', query, note].filter(Boolean);
  return (
    <>
      <Differences differences={differences} />
      {notes.length > 0 && <Text kind="small">{notes.join(wide ? ' · ' : '\n')}</Text>}
    </>
  );
}

const placeOf = ({ job }) => `${formatDate(job.date)} · ${job.school.name}`;

/** In the Missing list a day has nothing to show but what can be done about it. */
const isChased = (day, ofOneTeacher) => !day.id && !ofOneTeacher;

/** Differences take the place of the times. */
const ClaimCells = ({ day, ofOneTeacher }) => (
  <>
    <Cell width={ofOneTeacher ? 190 : 88}>
      {ofOneTeacher ? (
        <DayTag status={day.status} hours={day.hours} />
      ) : (
        <Text kind="smallStrong">{hoursOf(day.hours)}</Text>
      )}
    </Cell>
    <Cell wrap share={7}>
      <Payments payments={day.payments.slice(-1)} />
      <LowRating day={day} />
      {!day.differences.length && (
        <Text kind="small">{hasClaim(day) ? claimOf(day) : `Booked ${timesOf(day.job)}`}</Text>
      )}
      <Remarks wide day={day} />
    </Cell>
  </>
);

/** A list has one teacher's days or one status, so a line leaves that out. */
const Line = ({ day, ofOneTeacher }) => (
  <>
    {!ofOneTeacher && (
      <Cell width={140}>
        <Text kind="smallStrong">{nameOn(day)}</Text>
      </Cell>
    )}
    <Cell share={5}>
      <Text kind="small">{placeOf(day)}</Text>
    </Cell>
    {!isChased(day, ofOneTeacher) && <ClaimCells day={day} ofOneTeacher={ofOneTeacher} />}
  </>
);

const Lines = ({ day, ofOneTeacher }) => (
  <>
    {!ofOneTeacher && <Text kind="strong">{nameOn(day)}</Text>}
    <Text kind={ofOneTeacher ? 'strong' : 'small'}>{placeOf(day)}</Text>
    <Text kind="small" muted>{`Booked ${timesOf(day.job)}`}</Text>
    {hasClaim(day) && <Text kind="small">{`Claimed ${claimOf(day)}`}</Text>}
    <DayTag status={day.status} hours={day.hours} />
    <Payments payments={day.payments} />
    <LowRating day={day} />
    <Remarks day={day} />
  </>
);

export const keyOfDay = (day) => day.job_id;

export default function DayItem({ day, ofOneTeacher }) {
  const wide = useWide();
  const show = useSheet();
  const Facts = wide ? Line : Lines;
  return (
    <ListItem
      testID={`day-${day.job_id}`}
      onPress={() => show((close) => <DaySheet day={day} onClose={close} />)}
      actions={
        <View style={wide && [styles.actions, (ofOneTeacher || !isSettled(day.status)) && styles.column]}>
          <DayActions small={wide || !day.id} all={isChased(day, ofOneTeacher)} day={day} />
        </View>
      }
    >
      <Facts day={day} ofOneTeacher={ofOneTeacher} />
    </ListItem>
  );
}

const styles = StyleSheet.create({
  actions: { paddingVertical: 2, alignItems: 'flex-end' },
  column: { minWidth: 172 },
});
