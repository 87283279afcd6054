import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { statusOf } from '@rules/applications';
import Button from '@/components/Button';
import Card from '@/components/Card';
import Contact from '@/components/Contact';
import { DocumentRow } from '@/components/Documents';
import Loaded from '@/components/Loaded';
import AnswerRows from '@/components/people/AnswerRows';
import ChecksCard from '@/components/people/ChecksCard';
import Decisions from '@/components/people/Decisions';
import Screen, { Body } from '@/components/Screen';
import Tag from '@/components/Tag';
import Text from '@/components/Text';
import Timeline, { APPLICATION_TONES } from '@/components/Timeline';
import { useReviewQuery } from '@/context/people-api';
import PasswordLinkSheet from './PasswordLinkSheet';

function Review({ application }) {
  const [resetting, setResetting] = useState(false);
  const { user_id, legal_name, status, phone, email, documents, timeline } = application;
  return (
    <>
      <Card title={legal_name ?? email}>
        <Tag tone={APPLICATION_TONES[status]}>{statusOf(application)}</Tag>
        <AnswerRows application={application} names={['qualification', 'subjects', 'postcode']} />
        <Contact name="Phone" phone={phone} />
        <Contact name="Email" email={email} />
      </Card>
      <Card title="Documents">
        {!documents.length && <Text>There are none, so this cannot be approved.</Text>}
        {documents.map((document) => (
          <DocumentRow key={document.id} document={document} />
        ))}
      </Card>
      <ChecksCard id={user_id} />
      <Decisions application={application} />
      <Timeline application={application} />
      {timeline.some((step) => step.status === 'approved') && (
        <Button
          look="plain"
          icon="person-outline"
          title="Teacher’s page"
          onPress={() => router.dismissTo(`/teacher/${user_id}`)}
        />
      )}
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
