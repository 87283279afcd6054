import { router } from 'expo-router';
import { View } from 'react-native';
import { lessonOf, timesOf, whenOf } from '@rules/wording';
import { useWide } from '@/hooks/useWide';
import ListItem, { Cell } from '../ListItem';
import Tag from '../Tag';
import Text from '../Text';
import StatusTag from './StatusTag';
import { holderOf, placeInRun } from './status';
import Unsound from './Unsound';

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
      <StatusTag job={job} />
    </Cell>
  </>
);

const Lines = ({ job, holder, about }) => (
  <>
    <Text kind="small">{about}</Text>
    <Cell>
      <StatusTag job={job} />
      {Boolean(holder) && <Text>{holder}</Text>}
      {job.run && <Tag icon="repeat">{placeInRun(job)}</Tag>}
    </Cell>
  </>
);

/** A job on the board. It is `dated` when it has no day's heading over it. */
export default function JobRow({ job, dated }) {
  const wide = useWide();
  const Facts = wide ? Line : Lines;
  const unsound = job.unsound && <Unsound job={job} />;
  const about = `${dated ? whenOf(job) : timesOf(job)} · ${lessonOf(job)}`;
  return (
    <View testID={`job-${job.id}`}>
      <ListItem actions={!wide && unsound} onPress={() => router.push(`/job/${job.id}`)}>
        <Cell share={4}>
          <Text kind="strong">{job.school.name}</Text>
        </Cell>
        <Facts job={job} holder={holderOf(job)} about={about} dated={dated} />
      </ListItem>
      {wide && unsound}
    </View>
  );
}
