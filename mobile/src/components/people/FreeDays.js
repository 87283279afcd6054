import { router } from 'expo-router';
import { JOB_SLOTS } from '@rules/catalogue';
import { formatDate, mondayOf } from '@rules/time';
import Button from '../Button';
import Card from '../Card';
import Row from '../Row';
import Text from '../Text';

/** The days that a teacher has marked as available, a line for each week. */
export default function FreeDays({ teacher: { user_id, availability, bookings } }) {
  const days = availability.filter((day) => day.slot !== 'none');
  const weeks = [...new Set(days.map((day) => mondayOf(day.date)))];
  const describe = ({ date, slot }) =>
    [
      formatDate(date, 'ddd'),
      slot !== 'full' && JOB_SLOTS[slot],
      bookings.some((job) => job.date === date) && '(booked)',
    ]
      .filter(Boolean)
      .join(' ');

  return (
    <Card title="Availability">
      {!weeks.length && <Text>They have marked no coming day as available, so no job is offered to them.</Text>}
      {weeks.map((monday) => (
        <Row
          key={monday}
          title={`Week of ${formatDate(monday, 'D MMM')}`}
          detail={days
            .filter((day) => mondayOf(day.date) === monday)
            .map(describe)
            .join(', ')}
        />
      ))}
      <Button
        small
        online
        look="plain"
        title="Mark their days"
        onPress={() => router.push(`/teacher-days/${user_id}`)}
      />
    </Card>
  );
}
