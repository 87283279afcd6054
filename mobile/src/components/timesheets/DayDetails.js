import { claimOf, hasClaim } from '@rules/claims';
import { timesOf } from '@rules/wording';
import { Fact, Wrap } from '../Row';
import Tag from '../Tag';
import DayActions from './DayActions';
import DayTag from './DayTag';
import Payments from './Payments';
import Rating from './Rating';
import { byWhom, decisionOf, nameOn } from './wording';

const ICONS = {
  approved: 'checkmark-circle-outline',
  queried: 'help-circle-outline',
  not_worked: 'close-circle-outline',
};

export const Differences = ({ differences }) =>
  differences.map((difference) => (
    <Tag key={difference} tone="warn" icon="alert-circle">
      {difference}
    </Tag>
  ));

/** All that is known of a day's timesheet, with every decision on it. */
export default function DayDetails({ day, onApproved }) {
  const { job, note, feedback, decisions } = day;
  return (
    <>
      <Wrap>
        <DayTag status={day.status} hours={day.hours} />
        <Payments payments={day.payments} />
        <Differences differences={day.differences} />
        {feedback && <Rating rating={feedback.rating} />}
      </Wrap>
      <Fact icon="calendar-outline">{`Booked ${timesOf(job)}`}</Fact>
      {hasClaim(day) && <Fact icon="time-outline">{`Claimed ${claimOf(day)}`}</Fact>}
      {day.by_coordinator && (
        <Fact icon="call-outline">{`Entered ${byWhom(day.entered_by_name, day.submitted_at)}`}</Fact>
      )}
      {Boolean(note) && <Fact icon="chatbox-outline">{note}</Fact>}
      {Boolean(feedback?.comment) && <Fact icon="star-outline">{feedback.comment}</Fact>}
      {day.earlier_feedback.map((left) => (
        <Fact key={left.id} icon="star-outline">
          {`${nameOn(left)}, who had this job before, rated it ${left.rating} of 5. ${left.comment ?? ''}`}
        </Fact>
      ))}
      {decisions.map((decision) => (
        <Fact key={decision.version} icon={ICONS[decision.status]}>
          {decisionOf(decision)}
        </Fact>
      ))}
      <DayActions all day={day} onApproved={onApproved} />
    </>
  );
}
