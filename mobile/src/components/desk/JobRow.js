import { router } from 'expo-router';
import { lessonOf, timesOf, whenOf } from '@rules/wording';
import { useWide } from '@/hooks/useWide';
import ListItem, { Cell } from '../ListItem';
import Tag from '../Tag';
import Text from '../Text';
import { holderOf, placeInRun, statusOf } from './status';

/** A job on the board. It is `dated` when it has no day's heading over it. */
export default function JobRow({ job, dated }) {
  const wide = useWide();
  const [status, tone] = statusOf(job);
  const holder = holderOf(job);
  const when = dated ? whenOf(job) : timesOf(job);
  return (
    <ListItem testID={`job-${job.id}`} onPress={() => router.push(`/job/${job.id}`)}>
      <Cell share={4}>
        <Text kind="strong">{job.school.name}</Text>
      </Cell>
      {(wide || Boolean(holder)) && (
        <Cell share={3}>
          <Text muted={!holder}>{holder ?? 'No teacher'}</Text>
        </Cell>
      )}
      <Cell share={dated ? 6 : 4.5}>
        <Text kind="small">{`${when} · ${lessonOf(job)}`}</Text>
        {job.run && <Tag icon="repeat">{wide ? `${job.run.position}/${job.run.count}` : placeInRun(job)}</Tag>}
      </Cell>
      <Cell width={140}>
        <Tag tone={tone}>{status}</Tag>
      </Cell>
    </ListItem>
  );
}
