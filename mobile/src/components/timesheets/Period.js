import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { check } from '@rules/fields';
import { rangeForm } from '@rules/forms';
import { addDays, londonDate, mondayOf } from '@rules/time';
import { useNow } from '@/hooks/useNow';
import Button, { IconButton } from '../Button';
import Card from '../Card';
import Form, { Submit } from '../form/Form';
import { DateField, typedDate } from '../form/ReadFields';
import Sheet from '../Sheet';
import { useSheet } from '../SheetHost';
import Text from '../Text';
import { rangeOf, totalOf, weekFrom } from './wording';

export const NO_DAYS = {
  icon: 'calendar-outline',
  title: 'No booked days in these dates',
  detail: 'Try another week.',
};

/** The `{from, to}` in the screen's address, or else this week. */
export function usePeriod() {
  const { from, to } = useLocalSearchParams();
  const today = londonDate(useNow());
  return check(rangeForm, { from, to }).value ?? weekFrom(mondayOf(today));
}

function DatesSheet({ range, onClose }) {
  function choose(chosen) {
    onClose();
    router.setParams(chosen);
  }
  return (
    <Sheet title="Choose dates" onClose={onClose}>
      <Form
        schema={rangeForm}
        initialValues={{ from: typedDate(range.from), to: typedDate(range.to) }}
        onSubmit={choose}
      >
        <DateField name="from" label="First date" />
        <DateField name="to" label="Last date" />
        <Submit title="Show hours" />
      </Form>
    </Sheet>
  );
}

/** The dates in view, the ways to others, and their `totals`. `children` are more buttons. */
export default function Period({ range, totals, children }) {
  const show = useSheet();
  const goToWeekOf = (date) => router.setParams(weekFrom(mondayOf(date)));
  return (
    <Card>
      <View style={styles.weeks}>
        <IconButton icon="chevron-back" label="Earlier week" onPress={() => goToWeekOf(addDays(range.from, -1))} />
        <Text kind="strong" centred>
          {rangeOf(range)}
        </Text>
        <IconButton icon="chevron-forward" label="Later week" onPress={() => goToWeekOf(addDays(range.to, 1))} />
      </View>
      {Boolean(totals) && <Text centred>{totalOf(totals)}</Text>}
      <View style={styles.buttons}>
        <Button
          small
          look="plain"
          title="Other dates"
          onPress={() => show((close) => <DatesSheet range={range} onClose={close} />)}
        />
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  weeks: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 10 },
});
