import { router } from 'expo-router';
import { openFile } from '@/helpers/destinations';
import { View } from 'react-native';
import { JOB_SLOTS, SCHOOL_TYPES } from '@rules/catalogue';
import { formatDate } from '@rules/time';
import { isRun } from '@rules/wording';
import Card from '../Card';
import Row, { Wrap } from '../Row';
import Tag from '../Tag';
import Text from '../Text';
import JobSummary from './JobSummary';

/** All of a job's fields, for a teacher or a coordinator. `children` are more tags. */
export default function JobFacts({ job, schoolOpens = true, children }) {
  const { school } = job;
  return (
    <>
      <Card>
        <JobSummary job={job} />
        <Wrap>
          <Tag>{JOB_SLOTS[job.slot]}</Tag>
          {children}
        </Wrap>
      </Card>
      <Card>
        <Row
          icon="school"
          title={school.name}
          detail={`${SCHOOL_TYPES[school.type]} · ${school.address}`}
          {...(schoolOpens && { role: 'link', onPress: () => router.push(`/school/${school.id}`) })}
        />
        {job.lesson_plan_path && (
          <Row
            role="link"
            icon="document-text"
            title="Lesson plan"
            onPress={() => openFile(job.lesson_plan_path, 'Lesson plan')}
          />
        )}
      </Card>
      {Boolean(job.notes) && (
        <Card title="Notes">
          <Text selectable>{job.notes}</Text>
        </Card>
      )}
      {isRun(job) && (
        <Card title="Days">
          <Text kind="small" muted>
            One teacher takes them all.
          </Text>
          <Wrap role="list">
            {job.days.map(({ id, date }) => (
              <View key={id} role="listitem">
                <Tag tone={date === job.clash_date ? 'warn' : 'news'}>
                  {`${formatDate(date)}${date === job.clash_date ? ': clashes' : ''}`}
                </Tag>
              </View>
            ))}
          </Wrap>
        </Card>
      )}
    </>
  );
}
