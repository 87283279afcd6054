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
import { rulesOut } from '../people/misfits';
import { Body, Footer } from '../Screen';
import { bookingQuestion } from './booking';
import { filtersOf, termsOf, valuesToPost } from './job-draft';
import { LessonFields, NoteFields, TeacherField } from './JobFields';
import Preview from './Preview';
import RunFields from './RunFields';
import { useSavePlan } from './useSavePlan';
import { DayFields, TimeFields } from './WhenFields';

/** A new job or run: blank, or a copy of `original`. */
export default function PostForm({ original }) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const holidays = useHolidays();
  const [initialValues] = useState(() => valuesToPost(original, holidays));
  const [create] = useCreateJobMutation();
  const [findMisfits] = useLazyMisfitsQuery();
  const savePlan = useSavePlan();

  // Asked now, since the details may have changed after the teacher was picked. The server words a refusal itself.
  async function mayBook({ user_id, name }, terms) {
    const misfits = await findMisfits({ ...filtersOf(terms), user_id }).unwrap();
    return !misfits.length || misfits.some(rulesOut) || confirm(bookingQuestion(name, misfits));
  }

  async function submit({ notes }, { typed, headers }) {
    const { teacher, plan } = typed;
    const { value: terms, fields } = termsOf(typed, holidays);
    if (fields) throw { fields };
    if (teacher && !(await mayBook(teacher, terms))) return false;

    const extras = { notes, book_user_id: teacher?.user_id, plan_from: plan?.path && original.id };
    const job = await create({ ...terms, ...extras, headers }).unwrap();
    const title = teacher ? `${teacher.name} is booked` : 'Job posted';
    dispatch(showToast(await savePlan(job, { plan, following: true }, title)));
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
        <TeacherField />
      </Body>
      <Footer>
        <Preview />
        <Submit guard title="Create job" />
      </Footer>
    </Form>
  );
}
