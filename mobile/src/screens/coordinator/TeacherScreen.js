import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { QUALIFICATIONS, TRANSPORT_MODES, YEAR_GROUPS } from '@rules/catalogue';
import Card from '@/components/Card';
import Contact from '@/components/Contact';
import Loaded from '@/components/Loaded';
import Notice from '@/components/Notice';
import { reachOf } from '@/components/people/alerts';
import BookingRow from '@/components/people/BookingRow';
import FreeDays from '@/components/people/FreeDays';
import Row from '@/components/Row';
import Screen, { Body } from '@/components/Screen';
import Text from '@/components/Text';
import { useTeacherQuery } from '@/context/people-api';
import PasswordLinkSheet from './PasswordLinkSheet';
import RenameSheet from './RenameSheet';

/** "Reception to Year 2, Year 7". */
function spansOf(years) {
  const sorted = [...years].sort((a, b) => a - b);
  const lasts = sorted.filter((year) => !years.includes(year + 1));
  return sorted
    .filter((year) => !years.includes(year - 1))
    .map((first, index) => [...new Set([first, lasts[index]])].map((year) => YEAR_GROUPS[year]).join(' to '))
    .join(', ');
}

function Teaching({ teacher }) {
  const { has_profile, subjects, year_groups, qualification, home_label, transport_mode, max_travel_min } = teacher;
  return (
    <Card title="What they teach">
      <Row icon="book" title="Subjects" detail={subjects.join(', ')} />
      <Row icon="ribbon" title="Qualification" detail={QUALIFICATIONS[qualification]} />
      {has_profile ? (
        <>
          <Row icon="people" title="Year groups" detail={spansOf(year_groups)} />
          <Row
            icon="navigate"
            title="Travel"
            detail={`${TRANSPORT_MODES[transport_mode]}, up to ${max_travel_min} min from ${home_label ?? 'home'}`}
          />
        </>
      ) : (
        <Notice title="No profile yet" detail="No job is offered to them until they finish Profile setup." />
      )}
    </Card>
  );
}

const Jobs = ({ title, jobs, none }) => (
  <Card title={title}>
    {!jobs.length && <Text>{none}</Text>}
    {jobs.map((job) => (
      <BookingRow key={job.id} job={job} />
    ))}
  </Card>
);

function Records({ teacher }) {
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const { user_id, application_id, status, email } = teacher;
  return (
    <Card>
      <Row role="link" icon="time" title="Hours" onPress={() => router.push(`/hours/${user_id}`)} />
      {status !== 'draft' && (
        <Row
          role="link"
          icon="document-text"
          title="Application"
          detail="Their documents and approval"
          onPress={() => router.push(`/review/${application_id}`)}
        />
      )}
      {status === 'approved' && <Row icon="create" title="Change their name" onPress={() => setSheet('name')} />}
      <Row icon="key" title="Reset their password" onPress={() => setSheet('password')} />
      {sheet === 'name' && <RenameSheet teacher={teacher} onClose={close} />}
      {sheet === 'password' && <PasswordLinkSheet email={email} onClose={close} />}
    </Card>
  );
}

function Teacher({ teacher }) {
  const { name, phone, email, status, alerts, bookings, worked, barred_from } = teacher;
  const approved = status === 'approved';
  const { tone, title, detail } = reachOf(alerts);
  return (
    <>
      <Card title={name ?? email}>
        <Contact name="Phone" phone={phone} />
        <Contact name="Email" email={email} />
        {approved ? (
          <Notice tone={tone} icon="notifications" title={title} detail={detail} />
        ) : (
          <Notice title="No longer a teacher" detail="Their approval was withdrawn." />
        )}
      </Card>
      <Teaching teacher={teacher} />
      <Jobs title="Bookings" jobs={bookings} none="Nothing is booked." />
      {approved && <FreeDays teacher={teacher} />}
      {worked.length > 0 && <Jobs title="Last worked" jobs={worked} />}
      {barred_from.length > 0 && (
        <Card title="Do not send to">
          {barred_from.map(({ id, name: school }) => (
            <Row key={id} role="link" icon="ban" title={school} onPress={() => router.push(`/school/${id}`)} />
          ))}
        </Card>
      )}
      <Records teacher={teacher} />
    </>
  );
}

export default function TeacherScreen() {
  const query = useTeacherQuery(useLocalSearchParams().id);
  return (
    <Screen title="Teacher">
      <Body>
        <Loaded query={query}>{(teacher) => <Teacher teacher={teacher} />}</Loaded>
      </Body>
    </Screen>
  );
}
