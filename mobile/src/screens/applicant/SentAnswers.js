import { applicationForm } from '@rules/forms';
import Card from '@/components/Card';
import { DocumentRow } from '@/components/Documents';
import NotSent from '@/components/NotSent';
import AnswerRows from '@/components/people/AnswerRows';
import { answersOf, changedAnswers } from '@/components/people/answers';
import { APPLICATION_DRAFT } from '@/context/people-api';
import { useDraft, useUnsent } from '@/hooks/useDraft';

/** What was typed on this device, when the application was sent from another. */
export function LeftOut({ application }) {
  const sent = answersOf(application);
  const [typed, setTyped] = useDraft(APPLICATION_DRAFT);
  if (!useUnsent(APPLICATION_DRAFT, applicationForm, sent)) return null;
  const lines = [
    'Your application was submitted without these changes. If they matter, tell us.',
    ...changedAnswers(sent, { ...sent, ...typed }),
  ];
  return <NotSent detail={lines.join('\n')} onDiscard={() => setTyped(undefined)} />;
}

export default function SentAnswers({ application }) {
  return (
    <Card title="What you sent">
      <AnswerRows application={application} />
      {application.documents.map((document) => (
        <DocumentRow key={document.id} document={document} />
      ))}
    </Card>
  );
}
