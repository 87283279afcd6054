import { router } from 'expo-router';
import { useState } from 'react';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import JobCard from '@/components/jobs/JobCard';
import { deskStatusOf } from '@/components/jobs/states';
import Unopened from '@/components/jobs/Unopened';
import PagedList from '@/components/PagedList';
import Screen from '@/components/Screen';
import Segments from '@/components/Segments';
import Tag from '@/components/Tag';
import { useDeskJobsInfiniteQuery } from '@/context/desk-api';

const SEGMENTS = { open: 'Open', booked: 'Booked', past: 'Past' };
const EMPTY = {
  open: { title: 'No open jobs', detail: 'Post one, and every teacher it suits is alerted at once.' },
  booked: { title: 'No booked jobs', detail: 'A job moves here when a teacher accepts it.' },
  past: { title: 'No past jobs', detail: 'Completed, unfilled and cancelled jobs are kept here.' },
};

function renderJob({ item }) {
  const [status, tone] = deskStatusOf(item);
  return (
    <JobCard job={item}>
      <Tag tone={tone}>{status}</Tag>
    </JobCard>
  );
}

export default function DeskJobsScreen() {
  const [segment, setSegment] = useState('open');
  return (
    <Screen home title="Jobs">
      <PagedList
        query={useDeskJobsInfiniteQuery({ segment })}
        header={
          <>
            <Unopened />
            <Button look="accent" icon="add" title="Post a job" onPress={() => router.push('/job-form')} />
            <Segments label="Which jobs" options={SEGMENTS} value={segment} onChange={setSegment} />
          </>
        }
        empty={<EmptyState icon="briefcase-outline" {...EMPTY[segment]} />}
        renderItem={renderJob}
      />
    </Screen>
  );
}
