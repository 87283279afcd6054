import { SUBJECTS } from '../../rules/catalogue.js';
import { squashed } from './cells.js';

// Names that cover several subjects, such as MFL and Humanities, are left out: they do not say which.
const OTHER_NAMES = {
  'Primary class teacher': 'Primary, Primary class, Primary teaching, General primary, Class teacher',
  'General cover': 'Cover, General, Cover supervisor, General supply',
  Maths: 'Math, Mathematics',
  English: 'Eng, English language, English literature, English lang, English lit, Eng lang, Eng lit',
  Science: 'Sci, Sciences, Combined science, General science',
  Art: 'Art and design, Fine art',
  Biology: 'Bio',
  Business: 'Business studies',
  Chemistry: 'Chem',
  Computing: 'ICT, IT, CS, Computer science, Comp sci, Computer studies, Information technology',
  'Design and technology': 'DT, D and T, Design technology, Design tech, Design and tech',
  Drama: 'Theatre studies',
  Geography: 'Geog, Geo',
  History: 'Hist',
  PE: 'Physical education, Phys ed, Games, Sport, Sports',
  Physics: 'Phys',
  'Religious education': 'RE, RS, RVE, Religious studies',
  'SEND support': 'SEND, SEN, ALN, SEN support, Special needs, Special educational needs',
  Welsh: 'Cymraeg',
};

const BY_KEY = new Map(
  SUBJECTS.flatMap((subject) =>
    [subject, ...(OTHER_NAMES[subject]?.split(', ') ?? [])].map((name) => [squashed(name), subject]),
  ),
);

const subjectCalled = (name) => BY_KEY.get(squashed(name)) ?? BY_KEY.get(squashed(name).replace(/teacher$/, ''));

/** "And" parts two subjects, unless it is inside the name of one. */
function namesIn(part) {
  const [pieces, names] = [part.split(/&|\band\b/i), []];
  while (pieces.length) names.unshift(pieces.splice(subjectCalled(pieces.slice(-2).join('&')) ? -2 : -1).join('&'));
  return names;
}

/** The subjects that a cell lists, as `known`, and its words that are no subject here, as `unknown`. */
export function readSubjects(typed) {
  const names = typed
    .split(/[,;/|+\n]/)
    .flatMap(namesIn)
    .map((name) => name.trim())
    .filter(squashed);
  return {
    known: [...new Set(names.map(subjectCalled).filter(Boolean))],
    unknown: names.filter((name) => !subjectCalled(name)),
  };
}
