import { useLocalSearchParams } from 'expo-router';
import Card from '@/components/Card';
import Contact from '@/components/Contact';
import DeskActions from '@/components/jobs/DeskActions';
import JobFacts from '@/components/jobs/JobFacts';
import Reach from '@/components/jobs/Reach';
import { deskStatusOf } from '@/components/jobs/states';
import Loaded from '@/components/Loaded';
import Screen, { Body } from '@/components/Screen';
import Tag from '@/components/Tag';
import { useJobQuery } from '@/context/teacher-api';

function Details({ job }) {
  const [status, tone] = deskStatusOf(job);
  return (
    <>
      <JobFacts job={job}>
        <Tag tone={tone}>{status}</Tag>
      </JobFacts>
      {job.teacher && (
        <Card title="Teacher">
          <Contact {...job.teacher} />
        </Card>
      )}
      <Reach job={job} />
      <DeskActions job={job} />
    </>
  );
}

export default function DeskJobScreen() {
  const query = useJobQuery(useLocalSearchParams().id);
  return (
    <Screen title="Job">
      <Body>
        <Loaded query={query}>{(job) => <Details job={job} />}</Loaded>
      </Body>
    </Screen>
  );
}
