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

/** Each decision and, in its place among them, a coordinator's entering of the times. */
function historyOf({ decisions, by_coordinator, entered_by_name, submitted_at }) {
  const lines = decisions.map((decision) => [ICONS[decision.status], decisionOf(decision)]);
  const since = decisions.filter((decision) => decision.decided_at >= submitted_at).length;
  if (by_coordinator)
    lines.splice(lines.length - since, 0, ['call-outline', `Entered ${byWhom(entered_by_name, submitted_at)}`]);
  return lines;
}

/** All that is known of a day's timesheet, with every decision on it. */
export default function DayDetails({ day, onApproved }) {
  const { job, note, feedback } = day;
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
      {Boolean(note) && <Fact icon="chatbox-outline">{note}</Fact>}
      {Boolean(feedback?.comment) && <Fact icon="star-outline">{feedback.comment}</Fact>}
      {day.earlier_feedback.map((left) => (
        <Fact key={left.id} icon="star-outline">
          {`${nameOn(left)}, who had this job before, rated it ${left.rating} of 5. ${left.comment ?? ''}`}
        </Fact>
      ))}
      {historyOf(day).map(([icon, words], index) => (
        <Fact key={index} icon={icon}>
          {words}
        </Fact>
      ))}
      <DayActions all day={day} onApproved={onApproved} />
    </>
  );
}
