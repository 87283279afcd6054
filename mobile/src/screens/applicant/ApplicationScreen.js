import { router } from 'expo-router';
import { useState } from 'react';
import { WAITING } from '@rules/applications';
import { formatDate, londonDate } from '@rules/time';
import Button, { IconButton } from '@/components/Button';
import Card from '@/components/Card';
import Contact from '@/components/Contact';
import Loaded from '@/components/Loaded';
import Notice from '@/components/Notice';
import Row from '@/components/Row';
import Screen, { Body } from '@/components/Screen';
import Timeline, { APPLICATION_TONES } from '@/components/Timeline';
import { useApplicationQuery } from '@/context/people-api';
import { palette } from '@/helpers/theme';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import ApplicationForm from './ApplicationForm';
import SentAnswers, { LeftOut } from './SentAnswers';

const NEWS = {
  submitted: ['Your application is with us', 'A coordinator will look at it soon. We will tell you what they decide.'],
  in_review: ['A coordinator is reading your application', 'We will tell you what they decide.'],
  info_needed: ['We need more information'],
  approved: ['You are approved'],
  rejected: ['Your application was not successful'],
  withdrawn: ['Your approval has been withdrawn'],
};

export const SettingsButton = () => (
  <IconButton icon="settings" color={palette.leafDeep} label="Settings" onPress={() => router.push('/account')} />
);

/** A former teacher's way to their pay. */
function WorkedJobs() {
  const { has_profile, withdrawn } = useMe();
  if (!has_profile && !withdrawn) return null;
  return (
    <Card>
      <Row
        icon="time"
        title="Jobs you have worked"
        detail="You can still send their timesheets"
        onPress={() => router.push('/worked')}
      />
    </Card>
  );
}

function Progress({ application }) {
  const today = londonDate(useNow());
  const [reapplying, setReapplying] = useState(false);
  const { status, withdrawn, coordinator_note, reapply_from } = application;
  const [title, detail = coordinator_note] = NEWS[withdrawn ? 'withdrawn' : status] ?? [];
  const waiting = Boolean(reapply_from) && !reapplying;
  const editable = !waiting && ['draft', 'info_needed', 'rejected'].includes(status);
  const sent = status !== 'draft';

  return (
    <>
      {title && <Notice tone={APPLICATION_TONES[status]} title={title} detail={detail} />}
      <WorkedJobs />
      {waiting && (
        <Card>
          <Row icon="calendar" title={`You can apply again from ${formatDate(reapply_from, 'D MMMM YYYY')}`} />
          {today >= reapply_from && <Button title="Apply again" onPress={() => setReapplying(true)} />}
        </Card>
      )}
      {editable ? <ApplicationForm application={application} /> : sent && <LeftOut application={application} />}
      {sent && <Timeline application={application} />}
      {sent && !editable && <SentAnswers application={application} />}
    </>
  );
}

function Help() {
  const { agency } = useMe();
  if (!agency.phone && !agency.email) return null;
  return (
    <Card title="Any questions?">
      <Contact name={agency.name} phone={agency.phone} email={agency.email} />
    </Card>
  );
}

/** The form while it can be changed, and its status from then on. */
export default function ApplicationScreen() {
  const query = useApplicationQuery();
  return (
    <Screen home title="Application" actions={<SettingsButton />}>
      <Loaded fresh query={query}>
        {(application) => (
          // A new Body starts at the top, where the news is.
          <Body key={WAITING.includes(application.status)}>
            <Progress application={application} />
            <Help />
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}
