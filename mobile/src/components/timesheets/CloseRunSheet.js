import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { hoursOf, NAMELESS, PAY_FILES } from '@rules/claims';
import { check } from '@rules/fields';
import { paidUpToForm } from '@rules/forms';
import { useClosePayRunMutation, useToPayQuery } from '@/context/timesheet-api';
import { showDone, showToast } from '@/context/toast';
import Button from '../Button';
import Chip from '../Chip';
import { Chips, optionsOf } from '../form/ChipsField';
import Field, { useFormField } from '../form/Field';
import Form, { Submit } from '../form/Form';
import { DateField } from '../form/ReadFields';
import Notice from '../Notice';
import { Wrap } from '../Row';
import Sheet from '../Sheet';
import Text from '../Text';
import { useSavePayRun } from './useSavePayRun';
import { lineOf, remaindersOf, sizeOf } from './wording';

function PaidUpTo() {
  const { value, set } = useFormField('paid_up_to');
  const none = value === null;
  return (
    <>
      <Text>Days up to this date are left out as paid, if they were approved before there were pay runs.</Text>
      {!none && (
        <DateField name="paid_up_to" label="Already paid up to" hint="The last day worked that you have paid for" />
      )}
      <Wrap>
        <Chip role="checkbox" title="Nothing has been paid" chosen={none} onPress={() => set(none ? '' : null)} />
      </Wrap>
    </>
  );
}

function changesBetween(seen, latest) {
  const [was, now] = [seen, latest].map(({ items }) => new Map(items.map((item) => [item.user_id, item])));
  return [...new Map([...was, ...now])].flatMap(([id, { name }]) => {
    const [before, after] = [was, now].map((totals) => totals.get(id)?.hours ?? 0);
    return before === after ? [] : `${name ?? NAMELESS}: now ${hoursOf(after)}, was ${before}`;
  });
}

function Overtaken({ seen, latest, onSeen, onClosed }) {
  if (latest.number > seen.number) {
    return (
      <Notice title="This pay run has been closed" detail="Past runs says by whom, and has its files.">
        <Button small look="plain" title="Show past runs" onPress={onClosed} />
      </Notice>
    );
  }
  return (
    <Notice long title="To pay has changed since you opened this" detail={changesBetween(seen, latest).join('\n')}>
      <Button guard small look="plain" title="Use the new totals" onPress={() => onSeen(latest)} />
    </Notice>
  );
}

/** What would be closed, given the answer so far, above the button that closes it. */
function Confirmation({ seen, overtaken, children }) {
  const { values, isSubmitting } = useFormikContext();
  const date = check(paidUpToForm, values).value?.paid_up_to;
  const { currentData: answered, error } = useToPayQuery({ paid_up_to: date }, { skip: !date });
  const run = date === null ? seen : answered;
  const leftOut = lineOf(remaindersOf(seen));
  return (
    <>
      {run && <Text kind="strong">{`${sizeOf(run)} will go to payroll.`}</Text>}
      {Boolean(date && !run && error) && <Notice tone="bad" title={error.message} />}
      {Boolean(leftOut) && <Text muted>{`Left for a later run: ${leftOut}`}</Text>}
      {children}
      {!isSubmitting && overtaken}
      <Submit guard title="Close and download" disabled={Boolean(overtaken || (date && !run))} />
    </>
  );
}

/** Closes the pay run as it was seen. What is decided meanwhile is shown, and has to be taken in first. */
export default function CloseRunSheet({ run, onClose, onClosed }) {
  const dispatch = useDispatch();
  const [close] = useClosePayRunMutation();
  const save = useSavePayRun();
  const [seen, setSeen] = useState(run);
  const [by, setBy] = useState('teacher');
  const latest = useToPayQuery().data ?? seen;

  function leave() {
    onClose();
    onClosed();
  }

  async function submit(answers, { headers }) {
    const { data: closed, error } = await close({ ...answers, version: seen.version, headers });
    // The refusal fetches To pay again, and the sheet then shows what has changed.
    if (error?.code === 'changed') return false;
    if (error) throw error;
    const title = `Pay run ${closed.number} closed`;
    leave();
    save(closed, by).then(
      () => dispatch(showDone(title, sizeOf(closed))),
      () => dispatch(showToast({ tone: 'warn', title, body: 'Its file did not download. Try again from Past runs.' })),
    );
  }

  const overtaken = latest.version !== seen.version && (
    <Overtaken seen={seen} latest={latest} onSeen={setSeen} onClosed={leave} />
  );
  return (
    <Sheet title={`Close pay run ${seen.number}?`} onClose={onClose}>
      <Form schema={paidUpToForm} initialValues={{ paid_up_to: seen.asks_paid_up_to ? '' : null }} onSubmit={submit}>
        {seen.asks_paid_up_to && <PaidUpTo />}
        <Confirmation seen={seen} overtaken={overtaken}>
          <Field label="File to download">
            <Chips label="File to download" options={optionsOf(PAY_FILES)} value={by} onChange={setBy} />
          </Field>
        </Confirmation>
      </Form>
    </Sheet>
  );
}
