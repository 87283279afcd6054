import { useLocalSearchParams } from 'expo-router';
import Card from '@/components/Card';
import Contact from '@/components/Contact';
import AskedFirst from '@/components/desk/AskedFirst';
import CallList from '@/components/desk/CallList';
import CoverDays from '@/components/desk/CoverDays';
import { MainAction, OtherActions } from '@/components/desk/DeskActions';
import History from '@/components/desk/History';
import JobNeeds from '@/components/desk/JobNeeds';
import Reach from '@/components/desk/Reach';
import { holderOf, placeInRun, stateOf } from '@/components/desk/status';
import JobFacts from '@/components/jobs/JobFacts';
import Loaded from '@/components/Loaded';
import SchoolTold from '@/components/school/SchoolTold';
import Screen, { Body } from '@/components/Screen';
import Tag from '@/components/Tag';
import DeskTimesheet from '@/components/timesheets/DeskTimesheet';
import { BY_THE_CLOCK } from '@/context/desk-api';
import { useJobQuery } from '@/context/teacher-api';

function Details({ job }) {
  const [state, tone] = stateOf(job);
  const holder = holderOf(job);
  const onOffer = job.status === 'open' && !job.unfilled;
  return (
    <>
      <Body>
        <JobNeeds job={job} />
        <AskedFirst job={job} />
        <JobFacts job={job}>
          <Tag tone={tone}>{holder ? `${state}${job.status === 'completed' ? ' by' : ':'} ${holder}` : state}</Tag>
          {job.run && <Tag icon="repeat">{placeInRun(job)}</Tag>}
        </JobFacts>
        <OtherActions job={job} />
        {Boolean(job.teacher?.phone) && (
          <Card title="Teacher">
            <Contact {...job.teacher} />
          </Card>
        )}
        <DeskTimesheet job={job} />
        {onOffer && <CallList job={job} />}
        <CoverDays job={job} />
        <SchoolTold job={job} />
        {(onOffer || job.status === 'assigned') && <Reach job={job} />}
        <History job={job} />
      </Body>
      <MainAction job={job} />
    </>
  );
}

export default function DeskJobScreen() {
  const query = useJobQuery(useLocalSearchParams().id, BY_THE_CLOCK);
  return (
    <Screen title="Job">
      <Loaded query={query}>{(job) => <Details job={job} />}</Loaded>
    </Screen>
  );
}
