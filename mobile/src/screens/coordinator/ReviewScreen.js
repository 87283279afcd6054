import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { APPLICATION_STATUSES, QUALIFICATIONS } from '@rules/catalogue';
import { applicationDecisionForm } from '@rules/forms';
import Button, { ButtonRow, WIDE } from '@/components/Button';
import Card from '@/components/Card';
import Contact from '@/components/Contact';
import { describeDocument } from '@/components/Documents';
import NoteSheet from '@/components/form/NoteSheet';
import { openFile } from '@/components/jobs/JobFacts';
import Loaded from '@/components/Loaded';
import Row from '@/components/Row';
import Screen, { Body } from '@/components/Screen';
import Tag from '@/components/Tag';
import Timeline, { APPLICATION_TONES } from '@/components/Timeline';
import { useDecideApplicationMutation, useReviewQuery } from '@/context/people-api';
import { showDone } from '@/context/toast';
import PasswordLinkSheet from './PasswordLinkSheet';

const NOTE = 'Note to them (optional)';
const APPROVE = { status: 'approved', title: 'Approve', action: 'Approve application', label: NOTE };
const ASK = {
  status: 'info_needed',
  title: 'Ask for more',
  action: 'Send request',
  label: 'What do you need from them?',
};
const REJECT = {
  status: 'rejected',
  title: 'Reject',
  action: 'Reject application',
  label: NOTE,
  look: 'danger',
  message: 'They can apply again in 90 days.',
};
const WITHDRAW = {
  ...REJECT,
  title: 'Withdraw approval',
  action: 'End their access',
  message: 'They stop being a teacher at once, and their upcoming jobs are reopened. They can apply again in 90 days.',
};
const CHOICES = {
  submitted: [APPROVE, ASK, REJECT],
  in_review: [APPROVE, ASK, REJECT],
  info_needed: [APPROVE, REJECT],
  approved: [WITHDRAW],
};

function Decisions({ application: { id, status, version } }) {
  const dispatch = useDispatch();
  const [decide] = useDecideApplicationMutation();
  // It holds the version that was on screen when the choice was made.
  const [choice, setChoice] = useState(null);

  async function submit(decision) {
    await decide({ ...decision, id }).unwrap();
    dispatch(showDone('Decision sent'));
  }

  return (
    <ButtonRow>
      {CHOICES[status]?.map((each) => (
        <Button
          key={each.status}
          online
          title={each.title}
          look={each === APPROVE ? 'main' : 'plain'}
          style={WIDE}
          onPress={() => setChoice({ ...each, version })}
        />
      ))}
      {choice && (
        <NoteSheet
          {...choice}
          schema={applicationDecisionForm}
          fixed={{ status: choice.status, version: choice.version }}
          onSubmit={submit}
          onClose={() => setChoice(null)}
        />
      )}
    </ButtonRow>
  );
}

function Review({ application }) {
  const [resetting, setResetting] = useState(false);
  const { legal_name, status, phone, email, address, postcode, subjects, qualification, documents } = application;
  return (
    <>
      <Card title={legal_name ?? email}>
        <Tag tone={APPLICATION_TONES[status]}>{APPLICATION_STATUSES[status]}</Tag>
        <Row icon="ribbon" title="Qualification" detail={QUALIFICATIONS[qualification]} />
        <Row icon="book" title="Subjects" detail={subjects.join(', ')} />
        <Row icon="home" title="Home" detail={address ?? postcode} />
        <Contact name="Phone" phone={phone} />
        <Contact name="Email" email={email} />
      </Card>
      <Card title="Documents">
        {documents.map((document) => (
          <Row
            key={document.id}
            role="link"
            icon="document-text"
            title={document.name}
            detail={describeDocument(document)}
            onPress={() => openFile(document.file_path, 'Document')}
          />
        ))}
      </Card>
      <Decisions application={application} />
      <Timeline application={application} />
      <Button online look="plain" icon="key-outline" title="Reset their password" onPress={() => setResetting(true)} />
      {resetting && <PasswordLinkSheet email={email} onClose={() => setResetting(false)} />}
    </>
  );
}

export default function ReviewScreen() {
  const query = useReviewQuery(useLocalSearchParams().id);
  return (
    <Screen title="Application">
      <Body>
        <Loaded query={query}>{(application) => <Review application={application} />}</Loaded>
      </Body>
    </Screen>
  );
}
