import { router } from 'expo-router';
import { JOB_SLOTS, SCHOOL_TYPES } from '@rules/catalogue';
import Card from '../Card';
import Row, { Wrap } from '../Row';
import Tag from '../Tag';
import Text from '../Text';
import JobSummary from './JobSummary';

export const openFile = (path, title) => router.push({ pathname: '/file', params: { path, title } });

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
    </>
  );
}
