import Row from '../Row';
import { ANSWER_TITLES, answersOf, wordsFor } from './answers';

const ICONS = { legal_name: 'person', phone: 'call', postcode: 'home', subjects: 'book', qualification: 'ribbon' };

export default function AnswerRows({ application, names = Object.keys(ICONS) }) {
  const answers = answersOf(application);
  return names.map((name) => (
    <Row key={name} icon={ICONS[name]} title={ANSWER_TITLES[name]} detail={wordsFor(name, answers)} />
  ));
}
