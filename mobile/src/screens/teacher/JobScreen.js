import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { isOnOffer } from '@rules/catalogue';
import { rejectionForm } from '@rules/forms';
import { isRun } from '@rules/wording';
import Button, { ButtonRow, WIDE } from '@/components/Button';
import Contact from '@/components/Contact';
import NoteSheet from '@/components/form/NoteSheet';
import AcceptButton from '@/components/jobs/AcceptButton';
import Cautions from '@/components/jobs/Cautions';
import JobFacts from '@/components/jobs/JobFacts';
import { HolderNotice } from '@/components/jobs/UnreadNotices';
import Loaded from '@/components/Loaded';
import Screen, { Body, Footer } from '@/components/Screen';
import Sheet from '@/components/Sheet';
import Text from '@/components/Text';
import TimesheetStatus from '@/components/timesheets/TimesheetStatus';
import { closeCard } from '@/context/responses';
import { useRejectJobMutation } from '@/context/teacher-api';
import { showDone } from '@/context/toast';
import { goBack } from '@/helpers/destinations';
import { useMe } from '@/hooks/useMe';
import { useOpenedJob } from '@/hooks/useOpenedJob';
import { useTeacherJob } from '@/hooks/useTeacherJob';

function Reject({ job }) {
  const dispatch = useDispatch();
  const [reject] = useRejectJobMutation();
  const [asking, setAsking] = useState(false);

  async function submit({ reason }) {
    await reject({ id: job.id, reason }).unwrap();
    dispatch(closeCard(job.id, 'rejected'));
    dispatch(showDone('Job rejected', 'You will not be offered it again.'));
    goBack();
  }

  return (
    <>
      <Button online look="plain" title="Reject" onPress={() => setAsking(true)} />
      {asking && (
        <NoteSheet
          title={isRun(job) ? `Reject all ${job.days.length} days` : 'Reject this job'}
          schema={rejectionForm}
          name="reason"
          label="Reason (optional)"
          action="Reject job"
          look="danger"
          onSubmit={submit}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

function ContactCoordinator() {
  const { agency } = useMe();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button role="link" look="plain" icon="call-outline" title="Contact coordinator" onPress={() => setOpen(true)} />
      {open && (
        <Sheet title="Contact coordinator" onClose={() => setOpen(false)}>
          <Text>{`Only a coordinator can change or cancel a job that you have accepted. Tell ${agency.name} as early as you can.`}</Text>
          <Contact {...agency} />
        </Sheet>
      )}
    </>
  );
}

function Actions({ job }) {
  const mine = job.state === 'yours';
  if (mine && job.status === 'completed') return <TimesheetStatus job={job} />;
  return (
    <>
      <ButtonRow>
        {isOnOffer(job) && <Reject job={job} />}
        <AcceptButton job={job} style={WIDE} />
      </ButtonRow>
      {mine && <ContactCoordinator />}
    </>
  );
}

export default function JobScreen() {
  const { id } = useLocalSearchParams();
  const query = useTeacherJob(id);
  const { role } = useMe();
  const notice = useOpenedJob(query);

  return (
    <Screen title="Job">
      <Loaded query={query}>
        {(job) => (
          <>
            <Body>
              {notice && <HolderNotice notice={notice} />}
              <JobFacts job={job} schoolOpens={role === 'teacher'}>
                <Cautions job={job} />
              </JobFacts>
            </Body>
            <Footer>
              <Actions job={job} />
            </Footer>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
