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
import { useSaveFile } from '@/components/useSaveFile';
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

/** One file has every day that they hold in the job's cover. */
function AddToCalendar({ job }) {
  const save = useSaveFile();
  const file = { path: `/jobs/${job.id}/calendar.ics`, name: `${job.subject} at ${job.school.name}` };
  return <Button online look="plain" icon="calendar-outline" title="Add to calendar" onPress={() => save(file)} />;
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
  const { id, notice: tapped } = useLocalSearchParams();
  const query = useTeacherJob(id);
  const { role } = useMe();
  const { notice, acknowledge } = useOpenedJob(query, tapped);

  return (
    <Screen title="Job">
      <Loaded query={query}>
        {(job) => (
          <>
            <Body>
              {notice && <HolderNotice key={notice.id} notice={notice} onSeen={acknowledge} />}
              <JobFacts job={job} schoolOpens={role === 'teacher'}>
                <Cautions job={job} />
              </JobFacts>
              {job.state === 'yours' && job.status === 'assigned' && <AddToCalendar job={job} />}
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
