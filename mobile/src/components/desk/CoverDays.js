import { router } from 'expo-router';
import { View } from 'react-native';
import { formatDate } from '@rules/time';
import { isRun, timesOf } from '@rules/wording';
import Card from '../Card';
import Row from '../Row';
import { daysIn, holderOf } from './status';
import StatusTag from './StatusTag';

function Day({ day, timed, placed, current }) {
  const detail = [holderOf(day), timed && timesOf(day), placed && day.school_name, day.unsound?.words];
  return (
    <Row
      title={formatDate(day.date) + (current ? ' (this day)' : '')}
      detail={detail.filter(Boolean).join(' · ')}
      {...(!current && { role: 'link', onPress: () => router.replace(`/job/${day.id}`) })}
    >
      <View>
        <StatusTag job={day} />
      </View>
    </Row>
  );
}

/** Each day of a job's cover, with its holder and state. While all are one offer, the job's own facts list them. */
export default function CoverDays({ job }) {
  const days = job.run_days;
  if (days.length <= (isRun(job) ? job.days.length : 1)) return null;
  const timed = new Set(days.map(timesOf)).size > 1;
  const placed = new Set(days.map((day) => day.school_name)).size > 1;
  return (
    <Card role="group" aria-label="Cover" title={`Cover: ${daysIn(days, 1)}`}>
      {days.map((day) => (
        <Day key={day.id} day={day} timed={timed} placed={placed} current={day.id === job.id} />
      ))}
    </Card>
  );
}
