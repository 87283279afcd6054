import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { CHECKS, longDate } from '@rules/checks';
import { checksForm } from '@rules/forms';
import { formatInstant } from '@rules/time';
import { useChecksQuery, useSaveChecksMutation } from '@/context/people-api';
import { showDone } from '@/context/toast';
import { useNow } from '@/hooks/useNow';
import Button, { ButtonRow } from '../Button';
import Card from '../Card';
import Form, { Submit } from '../form/Form';
import { DateField, typedDate } from '../form/ReadFields';
import TextField from '../form/TextField';
import Loaded from '../Loaded';
import Row from '../Row';
import Sheet, { SheetBody } from '../Sheet';
import Tag from '../Tag';
import Text from '../Text';
import { clearanceTag } from './standing';

const LABELS = { cleared_until: 'Cleared until', dbs_number: 'DBS certificate number', ...CHECKS };

// Each date is a value of its own in the form, so that two coordinators' changes to different ones merge.
const flatForm = checksForm.omit(['dates']).concat(checksForm.fields.dates);

/** Each of LABELS' values as text, with dates as `spell` writes them. */
function spelled({ cleared_until, dbs_number, dates }, spell) {
  const days = Object.entries({ cleared_until, ...dates }).map(([name, date]) => [name, date ? spell(date) : '']);
  return { ...Object.fromEntries(days), dbs_number: dbs_number ?? '' };
}

/** A line for each value of `checks` that is not as it was `before`. */
function linesOf(checks, before = {}) {
  const [now, was] = [checks, before].map((each) => spelled(each, longDate));
  return Object.keys(LABELS)
    .filter((name) => now[name] !== (was[name] ?? ''))
    .map((name) => `${LABELS[name]}: ${now[name] || 'removed'}`)
    .join('\n');
}

function ChecksSheet({ id, checks, onClose }) {
  const dispatch = useDispatch();
  const [save] = useSaveChecksMutation();

  async function submit({ cleared_until, dbs_number, revision, ...dates }) {
    await save({ id, cleared_until, dbs_number, dates, revision }).unwrap();
    dispatch(showDone('Checks saved'));
    onClose();
  }

  return (
    <Sheet tall title="Record checks" onClose={onClose}>
      <Form
        schema={flatForm}
        labels={LABELS}
        initialValues={{ ...spelled(checks, typedDate), revision: checks.revision }}
        onSubmit={submit}
      >
        <SheetBody footer={<Submit title="Save checks" />}>
          <DateField
            name="cleared_until"
            label={LABELS.cleared_until}
            hint="Day first. No later day is offered to them or booked. With no date, nothing is blocked."
          />
          <TextField name="dbs_number" label={LABELS.dbs_number} inputMode="numeric" />
          <Text>Give the day on which each check was done. Leave the others empty.</Text>
          {Object.entries(CHECKS).map(([name, label]) => (
            <DateField key={name} name={name} label={label} hint="Not recorded" />
          ))}
        </SheetBody>
      </Form>
    </Sheet>
  );
}

function Checks({ id, checks }) {
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const { cleared_until, history } = checks;
  const { tone, title } = clearanceTag(cleared_until, useNow());
  const others = linesOf(checks, { cleared_until });
  return (
    <>
      <Tag tone={tone}>{others && !cleared_until ? 'No cleared-until date' : title}</Tag>
      {Boolean(others) && <Text kind="small">{others}</Text>}
      <ButtonRow>
        <Button small online look="plain" title="Record checks" onPress={() => setSheet('form')} />
        {history.length > 0 && (
          <Button small look="plain" title="Who changed them" onPress={() => setSheet('history')} />
        )}
      </ButtonRow>
      {sheet === 'form' && <ChecksSheet id={id} checks={checks} onClose={close} />}
      {sheet === 'history' && (
        <Sheet title="Who changed them" onClose={close}>
          {history.map((change, index) => (
            <Row
              key={change.revision}
              title={`${change.changed_by_name ?? 'A former coordinator'}, ${formatInstant(change.changed_at)}`}
              detail={linesOf(change, history[index + 1])}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

/** The checks of the teacher or applicant whose user id is `id`. */
export default function ChecksCard({ id }) {
  return (
    <Card title="Checks">
      <Loaded query={useChecksQuery(id)}>{(checks) => <Checks id={id} checks={checks} />}</Loaded>
    </Card>
  );
}
