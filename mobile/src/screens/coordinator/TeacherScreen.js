import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { QUALIFICATIONS } from '@rules/catalogue';
import { lackInWords, profileInWords } from '@rules/profiles';
import Button from '@/components/Button';
import Card from '@/components/Card';
import Contact from '@/components/Contact';
import Loaded from '@/components/Loaded';
import TeacherEmail from '@/components/mail/TeacherEmail';
import Notice from '@/components/Notice';
import { reachOf } from '@/components/people/alerts';
import { ApprovalRow, Paused, PauseRow } from '@/components/people/Approval';
import BookingRow from '@/components/people/BookingRow';
import ChecksCard from '@/components/people/ChecksCard';
import DetailsSheet from '@/components/people/DetailsSheet';
import FreeDays from '@/components/people/FreeDays';
import { Invite } from '@/components/people/Invitations';
import Row from '@/components/Row';
import Screen, { Body } from '@/components/Screen';
import Text from '@/components/Text';
import { useTeacherQuery } from '@/context/people-api';
import PasswordLinkSheet from './PasswordLinkSheet';

const ICONS = { Subjects: 'book', 'Year groups': 'people', Home: 'home', Travel: 'navigate' };

function Teaching({ teacher }) {
  const { user_id, status, qualification, home_label, lacks = [] } = teacher;
  const words = profileInWords(teacher);
  if (home_label && lacks.includes('home')) words.Home = `${home_label}, which could not be placed`;
  const areas = words['Preferred areas'];
  return (
    <Card title="What they teach">
      {Object.entries(ICONS).map(([title, icon]) => (
        <Row key={title} icon={icon} title={title} detail={words[title] || 'Not given'} />
      ))}
      {Boolean(areas) && <Row icon="location" title="Preferred areas" detail={areas} />}
      {qualification && <Row icon="ribbon" title="Qualification" detail={QUALIFICATIONS[qualification]} />}
      {status === 'approved' && (
        <Button
          small
          online
          look="plain"
          title="Edit their profile"
          onPress={() => router.push(`/teacher-profile/${user_id}`)}
        />
      )}
    </Card>
  );
}

/** How alerts reach a teacher, and what keeps jobs from them. */
function Standing({ teacher }) {
  const { joined = true, lacks = [], paused_at, alerts } = teacher;
  return (
    <>
      {paused_at && <Paused teacher={teacher} />}
      {joined ? <Notice icon="notifications" {...reachOf(alerts)} /> : <Invite teacher={teacher} />}
      {lacks.length > 0 && <Notice title="No job can match yet" detail={`They have ${lackInWords(lacks)}.`} />}
    </>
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
  const { user_id, application_id, application_status, status, email, paused_at, joined = true } = teacher;
  return (
    <Card>
      <Row role="link" icon="time" title="Hours" onPress={() => router.push(`/hours/${user_id}`)} />
      {application_id && application_status !== 'draft' && (
        <Row
          role="link"
          icon="document-text"
          title="Application"
          detail="Their documents and approval"
          onPress={() => router.push(`/review/${application_id}`)}
        />
      )}
      <Row icon="create" title="Change their name or phone" onPress={() => setSheet('details')} />
      {joined && <Row icon="key" title="Reset their password" onPress={() => setSheet('password')} />}
      {status === 'approved' && !paused_at && <PauseRow teacher={teacher} />}
      <ApprovalRow teacher={teacher} />
      {sheet === 'details' && <DetailsSheet teacher={teacher} onClose={close} />}
      {sheet === 'password' && <PasswordLinkSheet email={email} onClose={close} />}
    </Card>
  );
}

function Teacher({ teacher }) {
  const { user_id, name, phone, email, status, bookings, worked, barred_from } = teacher;
  const approved = status === 'approved';
  return (
    <>
      <Card title={name ?? email}>
        <Contact name="Phone" phone={phone} />
        <TeacherEmail teacher={teacher} />
        {approved ? (
          <Standing teacher={teacher} />
        ) : (
          <Notice title="No longer a teacher" detail="Their approval was withdrawn." />
        )}
      </Card>
      <Teaching teacher={teacher} />
      <Jobs title="Bookings" jobs={bookings} none="Nothing is booked." />
      {approved && <FreeDays teacher={teacher} />}
      <ChecksCard id={user_id} />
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
