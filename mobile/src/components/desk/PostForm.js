import { router } from 'expo-router';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { newJobForm } from '@rules/forms';
import { useCreateJobMutation, useLazyMisfitsQuery } from '@/context/desk-api';
import { showToast } from '@/context/toast';
import { useHolidays } from '@/hooks/useHolidays';
import Card from '../Card';
import { useConfirm } from '../Confirm';
import Form, { LeaveGuard, Submit } from '../form/Form';
import { Body, Footer } from '../Screen';
import { listReasons } from './booking';
import { filtersOf, termsOf, valuesToPost } from './job-draft';
import { LessonFields, NoteFields } from './JobFields';
import Preview from './Preview';
import RunFields from './RunFields';
import { outcomeOf } from './status';
import { useSendPlan } from './useSendPlan';
import { DayFields, TimeFields } from './WhenFields';
import WhoFields from './WhoFields';

const NOT_HELD = { tone: 'warn', body: 'It starts soon, so it has gone to everyone at once.' };

/** A new job or run: blank, or a copy of `original`. */
export default function PostForm({ original }) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const holidays = useHolidays();
  const [initialValues] = useState(() => valuesToPost(original, holidays));
  const [create] = useCreateJobMutation();
  const [findMisfits] = useLazyMisfitsQuery();
  const sendPlan = useSendPlan();

  // Asked now, since the details may have changed after the teacher was picked. The server words a refusal itself.
  async function mayBook({ user_id, name }, terms) {
    const reasons = await findMisfits({ ...filtersOf(terms), user_id }).unwrap();
    if (!reasons.length || reasons.some((reason) => reason.blocks)) return true;
    const message = `${name} does not fit this job:\n${listReasons(reasons)}`;
    return confirm({ title: `Book ${name}?`, message, yes: 'Book anyway', look: 'main' });
  }

  async function submit({ notes }, { typed, headers }) {
    const { teacher, told, asked, first_minutes, plan } = typed;
    const { value: terms, fields } = termsOf(typed, holidays);
    if (fields) throw { fields };
    if (teacher && !(await mayBook(teacher, terms))) return false;

    const asking = !teacher && asked.length > 0;
    const job = await create({
      ...terms,
      ...(teacher && { book_user_id: teacher.user_id, told }),
      ...(asking && { first_user_ids: asked.map((each) => each.user_id), first_minutes }),
      notes,
      plan_id: await sendPlan(plan),
      plan_from: plan?.path && original.id,
      headers,
    }).unwrap();
    const outcome = outcomeOf(job, teacher ? `${teacher.name} is booked` : 'Job posted');
    dispatch(showToast({ ...outcome, ...(asking && job.status === 'open' && !job.first_until && NOT_HELD) }));
    return router.replace(`/job/${job.id}`);
  }

  return (
    <Form schema={newJobForm} initialValues={initialValues} onSubmit={submit}>
      <LeaveGuard />
      <Body>
        <LessonFields />
        <Card>
          <DayFields />
          <RunFields />
          <TimeFields />
        </Card>
        <NoteFields />
        <WhoFields />
      </Body>
      <Footer>
        <Preview />
        <Submit guard title="Create job" />
      </Footer>
    </Form>
  );
}
