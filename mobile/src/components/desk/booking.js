import { useDispatch } from 'react-redux';
import { headlineOf } from '@rules/wording';
import { useBookTeacherMutation } from '@/context/desk-api';
import { showDone, showProblem } from '@/context/toast';
import { useConfirm } from '../Confirm';
import { MISFITS } from '../people/misfits';

export const listMisfits = (misfits) => misfits.map((misfit) => `• ${MISFITS[misfit]}`).join('\n');

/** The question before a booking. It says first how the teacher does not fit. */
export function bookingQuestion(name, misfits = [], about) {
  const warning = misfits.length && `${name} does not fit this job:\n${listMisfits(misfits)}`;
  return {
    title: `Book ${name}?`,
    message: [warning, about].filter(Boolean).join('\n\n'),
    yes: misfits.length ? 'Book anyway' : 'Yes, book them',
    look: 'main',
  };
}

/** Gives `book(job, teacher)`, which asks, books, and says how that went. `job` is the copy that was on the screen. */
export function useBook() {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const [book] = useBookTeacherMutation();
  return async (job, { user_id, name, misfits }) => {
    const next = job.unfilled ? 'They can then send a timesheet for it.' : 'They will be told.';
    if (!(await confirm(bookingQuestion(name, misfits, `${headlineOf(job)}, at ${job.school.name}. ${next}`)))) return;
    const { error } = await book({ id: job.id, revision: job.revision, user_id });
    dispatch(error ? showProblem(error) : showDone(`${name} is booked`));
  };
}
