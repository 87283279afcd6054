import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { statusOf } from '@rules/applications';
import { applicationDecisionForm } from '@rules/forms';
import { LIMITS } from '@rules/limits';
import { useDecideApplicationMutation } from '@/context/people-api';
import { showDone } from '@/context/toast';
import { isSame } from '@/helpers/merging';
import Button, { ButtonRow, WIDE } from '../Button';
import NoteSheet from '../form/NoteSheet';
import Notice from '../Notice';
import { answersOf, changedAnswers } from './answers';

const NOTE = 'Note to them (optional)';
const WAIT = `They can apply again in ${LIMITS.reapplyDays} days.`;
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
  message: WAIT,
};
export const WITHDRAW = {
  ...REJECT,
  title: 'Withdraw approval',
  action: 'End their access',
  message: `They stop being a teacher at once, and their coming jobs are offered to others. ${WAIT}`,
};
export const REINSTATE = {
  ...APPROVE,
  title: 'Restore approval',
  action: 'Make them a teacher again',
  message: 'Their profile and availability come back. Jobs that they lost do not: book them again if still open.',
};
const CHOICES = {
  submitted: [APPROVE, ASK, REJECT],
  in_review: [APPROVE, ASK, REJECT],
  info_needed: [APPROVE, REJECT],
  approved: [WITHDRAW],
  rejected: [
    { ...APPROVE, title: 'Approve after all' },
    { ...ASK, message: 'This takes back the rejection, and reopens their form.' },
  ],
  withdrawn: [REINSTATE],
};

function changesIn(seen, application) {
  const documents = application.documents.map((document) => document.name).join(', ') || 'none';
  return [
    seen.status !== application.status && `It is now: ${statusOf(application).toLowerCase()}`,
    ...changedAnswers(answersOf(seen), answersOf(application)),
    !isSame(seen.documents, application.documents) && `Documents: ${documents}`,
  ].filter(Boolean);
}

export default function Decisions({ application }) {
  const dispatch = useDispatch();
  const [decide, { isLoading }] = useDecideApplicationMutation();
  // A decision is about `seen`, the copy that was on screen when it was chosen.
  const [choice, setChoice] = useState(null);
  const { id, status, withdrawn, version } = application;

  async function submit(decision) {
    const decided = await decide({ ...decision, id }).unwrap();
    dispatch(showDone('Decision sent', `${decided.legal_name ?? decided.email}: ${statusOf(decided).toLowerCase()}`));
  }

  return (
    <ButtonRow>
      {CHOICES[withdrawn ? 'withdrawn' : status].map((each) => (
        <Button
          key={each.status}
          online
          guard={version}
          title={each.title}
          look={each === APPROVE ? 'main' : 'plain'}
          style={WIDE}
          onPress={() => setChoice({ ...each, seen: application })}
        />
      ))}
      {choice && (
        <NoteSheet
          {...choice}
          schema={applicationDecisionForm}
          fixed={{ status: choice.status, version: choice.seen.version }}
          onSubmit={submit}
          onClose={() => setChoice(null)}
        >
          {choice.seen.version !== version && !isLoading && (
            <Notice title="Changed since you looked" detail={changesIn(choice.seen, application).join('\n')}>
              <Button
                small
                guard={version}
                look="plain"
                title="I have seen this"
                onPress={() => setChoice({ ...choice, seen: application })}
              />
            </Notice>
          )}
        </NoteSheet>
      )}
    </ButtonRow>
  );
}
