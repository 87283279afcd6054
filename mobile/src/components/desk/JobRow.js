import { router } from 'expo-router';
import { lessonOf, timesOf, whenOf } from '@rules/wording';
import { useWide } from '@/hooks/useWide';
import ListItem, { Cell } from '../ListItem';
import Tag from '../Tag';
import Text from '../Text';
import { holderOf, placeInRun, statusOf } from './status';

const Status = ({ job }) => {
  const [status, tone] = statusOf(job);
  return <Tag tone={tone}>{status}</Tag>;
};

const Line = ({ job, holder, about, dated }) => (
  <>
    <Cell share={3}>
      <Text muted={!holder}>{holder ?? 'No teacher'}</Text>
    </Cell>
    <Cell share={dated ? 6 : 4.5}>
      <Text kind="small">{about}</Text>
      {job.run && <Tag icon="repeat">{`${job.run.position}/${job.run.count}`}</Tag>}
    </Cell>
    <Cell width={140}>
      <Status job={job} />
    </Cell>
  </>
);

const Lines = ({ job, holder, about }) => (
  <>
    <Text kind="small">{about}</Text>
    <Cell>
      <Status job={job} />
      {Boolean(holder) && <Text>{holder}</Text>}
      {job.run && <Tag icon="repeat">{placeInRun(job)}</Tag>}
    </Cell>
  </>
);

/** A job on the board. It is `dated` when it has no day's heading over it. */
export default function JobRow({ job, dated }) {
  const Facts = useWide() ? Line : Lines;
  const about = `${dated ? whenOf(job) : timesOf(job)} · ${lessonOf(job)}`;
  return (
    <ListItem testID={`job-${job.id}`} onPress={() => router.push(`/job/${job.id}`)}>
      <Cell share={4}>
        <Text kind="strong">{job.school.name}</Text>
      </Cell>
      <Facts job={job} holder={holderOf(job)} about={about} dated={dated} />
    </ListItem>
  );
}
