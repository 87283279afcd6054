import { countOf } from '@rules/wording';
import Notice from '../Notice';
import ImportRows from './ImportRows';

/** What an import will do or, once it is `done`, what it did. */
export default function ImportOutcome({ noun, outcome: { added, existing, problems, notes, items }, done }) {
  const leftOut = problems.filter((problem) => problem.left_out);
  const counts = [
    `${countOf(added, noun)} ${done ? 'added' : 'to add'}`,
    existing && `${existing} here already`,
    leftOut.length && `${countOf(leftOut.length, 'row')} left out`,
  ];
  return (
    <>
      <Notice
        tone={problems.length || !items.length ? 'warn' : 'good'}
        title={counts.filter(Boolean).join(', ')}
        detail={[done ? 'Nobody has been emailed.' : 'Nothing is saved yet.', ...notes].join('\n\n')}
      />
      <ImportRows
        title="Left out"
        advice="Mend these in the file and choose it again, now or later. Nothing is added twice."
        rows={leftOut}
      />
      <ImportRows
        title="Read only in part"
        advice={
          done
            ? `Fill in what is missing on each ${noun}’s page.`
            : 'These will be added without what is named. Mend them first, since a later import does not change them.'
        }
        rows={problems.filter((problem) => !problem.left_out)}
      />
      <ImportRows title={done ? 'Added' : 'To add'} rows={items.filter((item) => !item.existing)} />
      <ImportRows title="Here already" advice="These stay as they are." rows={items.filter((item) => item.existing)} />
    </>
  );
}
