import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { isOnOffer } from '@rules/catalogue';
import { rejectionForm } from '@rules/forms';
import Button, { ButtonRow, WIDE } from '@/components/Button';
import Contact from '@/components/Contact';
import NoteSheet from '@/components/form/NoteSheet';
import AcceptButton from '@/components/jobs/AcceptButton';
import JobFacts from '@/components/jobs/JobFacts';
import TimesheetStatus from '@/components/jobs/TimesheetStatus';
import Loaded from '@/components/Loaded';
import Screen, { Body, Footer } from '@/components/Screen';
import Sheet from '@/components/Sheet';
import Text from '@/components/Text';
import { closeCard } from '@/context/responses';
import { useOpenJobMutation, useRejectJobMutation } from '@/context/teacher-api';
import { showDone } from '@/context/toast';
import { goBack } from '@/helpers/destinations';
import { useMe } from '@/hooks/useMe';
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
          title="Reject this job"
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
  const [markOpened, { isUninitialized: unmarked }] = useOpenJobMutation();

  // Coordinators stop chasing a cancellation once it is opened, so a saved copy does not count.
  const fresh = query.isSuccess && !query.isFetching;
  useEffect(() => {
    if (fresh && unmarked) markOpened({ id });
  }, [fresh, unmarked, id, markOpened]);

  return (
    <Screen title="Job">
      <Loaded query={query}>
        {(job) => (
          <>
            <Body>
              <JobFacts job={job} schoolOpens={role === 'teacher'} />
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
