import { router } from 'expo-router';
import { NAMELESS } from '@rules/claims';
import { formatInstant } from '@rules/time';
import Card from '../Card';
import Row from '../Row';

const ENDINGS = {
  cancelled: 'Job cancelled',
  released: 'Released',
  replaced: 'Replaced',
  no_show: 'Did not turn up',
  withdrawn: 'Approval withdrawn',
  left: 'Account deleted',
};

const at = (instant) => (instant ? `, ${formatInstant(instant, 'ddd D MMM HH:mm')}` : '');

function storyOf({ accepted, booked_by_name, booked_by_email, booked_at, ended_at, end_reason }) {
  const start = accepted ? 'Accepted' : `Booked by ${booked_by_name ?? booked_by_email ?? 'a coordinator'}`;
  return [start + at(booked_at), ended_at && ENDINGS[end_reason] + at(ended_at)].filter(Boolean).join('\n');
}

/** Who has held a job, and when. */
export default function History({ job }) {
  if (!job.bookings?.length) return null;
  return (
    <Card title="History">
      {job.bookings.map((booking, index) => (
        <Row
          key={index}
          icon={booking.ended_at ? 'person-remove' : 'person'}
          title={booking.name ?? NAMELESS}
          detail={storyOf(booking)}
          {...(booking.user_id && { role: 'link', onPress: () => router.push(`/teacher/${booking.user_id}`) })}
        />
      ))}
    </Card>
  );
}
