import { QUALIFICATIONS } from '@rules/catalogue';
import { spokenPhone } from '@/helpers/links';

/** An application's answers as its form holds them. */
export const answersOf = (application) => ({
  legal_name: application.legal_name ?? '',
  phone: spokenPhone(application.phone ?? ''),
  postcode: application.address ?? application.postcode ?? '',
  subjects: application.subjects,
  qualification: application.qualification ?? null,
});

export const ANSWER_TITLES = {
  legal_name: 'Legal name',
  phone: 'Phone',
  postcode: 'Home',
  subjects: 'Subjects',
  qualification: 'Qualification',
};

/** One of `answers`, in words. */
export const wordsFor = (name, answers) =>
  (name === 'qualification' ? QUALIFICATIONS[answers[name]] : [answers[name]].flat().join(', ')) || 'Not given';

/** A line for each of the answers `after` that is not as it was `before`. */
export const changedAnswers = (before, after) =>
  Object.entries(ANSWER_TITLES)
    .filter(([name]) => wordsFor(name, before) !== wordsFor(name, after))
    .map(([name, title]) => `${title}: ${wordsFor(name, after)}`);
