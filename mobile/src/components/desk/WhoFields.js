import { useFormikContext } from 'formik';
import { FIRST_REFUSAL } from '@rules/covers';
import { formatDate } from '@rules/time';
import { countOf } from '@rules/wording';
import { useMisfitsQuery, useUsualTeachersQuery } from '@/context/desk-api';
import Button from '../Button';
import Card from '../Card';
import Chip from '../Chip';
import ChipsField from '../form/ChipsField';
import { useFormField } from '../form/Field';
import { SheetField } from '../form/PickerField';
import TeacherSheet from '../people/TeacherSheet';
import { Wrap } from '../Row';
import { AgreedOnPhone, Misfit } from './booking';
import { filtersOf, useTerms } from './job-draft';

const HOLDS = [5, 15, 30, 60, 4 * 60, 24 * 60].map((minutes) => [
  minutes,
  minutes < 60 ? `${minutes} min` : countOf(minutes / 60, 'hour'),
]);

function UsualFirst({ terms, ...sheet }) {
  const { currentData, isFetching } = useUsualTeachersQuery(terms, { skip: !terms });
  const usual = currentData?.items.map((teacher) => ({
    ...teacher,
    note: `${countOf(teacher.days_worked, 'day')} here, last on ${formatDate(teacher.last_worked)}`,
  }));
  return <TeacherSheet title="Ask first" filters={filtersOf(terms)} first={usual} waiting={isFetching} {...sheet} />;
}

/** Asked again whenever the details change. */
function Mismatch({ terms, refusal, teacher: { user_id, name } }) {
  const { currentData } = useMisfitsQuery({ ...filtersOf(terms), user_id }, { skip: !terms });
  return <Misfit name={name} reasons={currentData} refusal={refusal} />;
}

function AskFirstFields({ terms }) {
  const { value: asked, set } = useFormField('asked');
  const { error } = useFormField('first_user_ids');
  const without = (user_id) => asked.filter((teacher) => teacher.user_id !== user_id);
  const sheet = (close) => (
    <UsualFirst
      terms={terms}
      onClose={close}
      onPick={({ user_id, name }) => {
        set([...without(user_id), { user_id, name }]);
        close();
      }}
    />
  );
  return (
    <>
      <SheetField
        label="Ask first"
        prompt={asked.length ? 'Add another' : 'No, everyone at once'}
        hint={`Up to ${FIRST_REFUSAL.teachers} who fit, such as the school’s usual teacher.`}
        error={asked.length > FIRST_REFUSAL.teachers ? `Ask at most ${FIRST_REFUSAL.teachers}` : error}
        sheet={sheet}
      />
      {asked.length > 0 && (
        <>
          <Wrap>
            {asked.map(({ user_id, name }) => (
              <Chip key={user_id} removable title={name} onPress={() => set(without(user_id))} />
            ))}
          </Wrap>
          {asked.map((teacher) => (
            <Mismatch key={teacher.user_id} terms={terms} teacher={teacher} refusal="They cannot be asked first" />
          ))}
          <ChipsField
            name="first_minutes"
            label="Hold it for"
            hint="It goes to everyone sooner if they say no, or 45 minutes before it starts."
            options={HOLDS}
          />
        </>
      )}
    </>
  );
}

function BookFields({ terms }) {
  const { value: teacher, set } = useFormField('teacher');
  const told = useFormField('told');
  const { error } = useFormField('book_user_id');
  const sheet = (close) => (
    <TeacherSheet
      title="Book a teacher"
      filters={filtersOf(terms)}
      onClose={close}
      onPick={({ user_id, name }) => {
        set({ user_id, name });
        close();
      }}
    />
  );
  return (
    <>
      <SheetField
        label="Book a teacher"
        prompt="No, let a teacher accept it"
        hint={teacher ? 'Nobody else is alerted. The date may be past.' : 'If you already know who will work it.'}
        error={error}
        chosen={teacher?.name}
        sheet={sheet}
      />
      {teacher && (
        <>
          <AgreedOnPhone value={told.value} onChange={told.set} />
          <Button small look="plain" title="Offer it instead" onPress={() => set(null)} />
        </>
      )}
    </>
  );
}

/** For when a school asks for someone by name. */
export default function WhoFields() {
  const { teacher } = useFormikContext().values;
  const terms = useTerms().value;
  return (
    <Card>
      {!teacher && <AskFirstFields terms={terms} />}
      <BookFields terms={terms} />
    </Card>
  );
}
