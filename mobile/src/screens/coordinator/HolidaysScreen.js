import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { holidayForm } from '@rules/forms';
import { datesOf } from '@rules/holidays';
import { addDays, londonDate } from '@rules/time';
import Button, { IconButton } from '@/components/Button';
import Card from '@/components/Card';
import Form, { Submit } from '@/components/form/Form';
import { DateField } from '@/components/form/ReadFields';
import TextField from '@/components/form/TextField';
import Loaded from '@/components/Loaded';
import Row from '@/components/Row';
import Screen, { Body, Footer } from '@/components/Screen';
import Sheet from '@/components/Sheet';
import Text from '@/components/Text';
import { ownHolidays, useHolidaysQuery, useSaveHolidaysMutation } from '@/context/holiday-api';
import { showDone } from '@/context/toast';
import { palette } from '@/helpers/theme';
import { useNow } from '@/hooks/useNow';

const BLANK = { label: '', from: '', to: '' };

function AddSheet({ onAdd, onClose }) {
  return (
    <Sheet title="Add a holiday" onClose={onClose}>
      <Form schema={holidayForm} initialValues={BLANK} onSubmit={(holiday) => onAdd(holiday).then(onClose)}>
        <TextField name="label" label="Name" hint="Such as February half-term." />
        <DateField name="from" label="First day" hint="Day first, such as 15/02/2027." />
        <DateField name="to" label="Last day" hint="For a single day, the same again." />
        <Submit title="Save holiday" />
      </Form>
    </Sheet>
  );
}

function Holidays({ holidays }) {
  const dispatch = useDispatch();
  const [saveHolidays] = useSaveHolidaysMutation();
  const [adding, setAdding] = useState(false);
  const today = londonDate(useNow());
  const own = ownHolidays(holidays);
  const bank = holidays.items.filter((each) => each.bank && each.from >= today && each.from < addDays(today, 365));

  async function save(items, done) {
    await saveHolidays({ items, revision: holidays.revision }).unwrap();
    dispatch(showDone(done));
  }
  const add = (holiday) => save([...own, holiday], `${holiday.label} is added`);
  const remove = (holiday) =>
    save(
      own.filter((other) => other !== holiday),
      `${holiday.label} is removed`,
    );

  return (
    <>
      <Body>
        <Card title="Your schools’ holidays">
          <Text kind="small" muted>
            Holidays, such as half-terms, are shaded in calendars and left out of runs. You can still post a job on one.
          </Text>
          {own.map((holiday) => (
            <Row key={Object.values(holiday).join()} icon="sunny" title={holiday.label} detail={datesOf(holiday)}>
              <IconButton
                guard
                icon="trash-outline"
                color={palette.redDeep}
                label={`Remove ${holiday.label}`}
                onPress={() => remove(holiday)}
              />
            </Row>
          ))}
          {!own.length && <Text>None yet.</Text>}
        </Card>
        <Card title="Bank holidays">
          <Text kind="small" muted>
            Those of England and Wales are always included.
          </Text>
          {bank.map((holiday) => (
            <Row key={holiday.from} title={holiday.label} detail={datesOf(holiday)} />
          ))}
        </Card>
      </Body>
      <Footer>
        <Button online look="accent" icon="add" title="Add a holiday" onPress={() => setAdding(true)} />
      </Footer>
      {adding && <AddSheet onAdd={add} onClose={() => setAdding(false)} />}
    </>
  );
}

export default function HolidaysScreen() {
  const query = useHolidaysQuery();
  return (
    <Screen title="Holidays">
      <Loaded query={query}>{(holidays) => <Holidays holidays={holidays} />}</Loaded>
    </Screen>
  );
}
