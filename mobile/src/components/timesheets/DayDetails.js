import { timesOf } from '@rules/wording';
import { Fact, Wrap } from '../Row';
import Tag from '../Tag';
import DayActions from './DayActions';
import DayTag from './DayTag';
import Rating from './Rating';
import { claimOf, decisionOf } from './wording';

export const Differences = ({ differences }) =>
  differences.map((difference) => (
    <Tag key={difference} tone="warn" icon="alert-circle">
      {difference}
    </Tag>
  ));

/** All that is known of a day's timesheet, with every decision on it. */
export default function DayDetails({ day, onApproved }) {
  const { id, job, note, feedback, decisions } = day;
  return (
    <>
      <Wrap>
        <DayTag status={day.status} hours={day.hours} />
        <Differences differences={day.differences} />
        {feedback && <Rating rating={feedback.rating} />}
      </Wrap>
      <Fact icon="calendar-outline">{`Booked ${timesOf(job)}`}</Fact>
      {id && <Fact icon="time-outline">{`Claimed ${claimOf(day)}`}</Fact>}
      {Boolean(note) && <Fact icon="chatbox-outline">{note}</Fact>}
      {Boolean(feedback?.comment) && <Fact icon="star-outline">{feedback.comment}</Fact>}
      {decisions.map((decision) => (
        <Fact
          key={decision.version}
          icon={decision.status === 'approved' ? 'checkmark-circle-outline' : 'help-circle-outline'}
        >
          {decisionOf(decision)}
        </Fact>
      ))}
      <DayActions day={day} onApproved={onApproved} />
    </>
  );
}
