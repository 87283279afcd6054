import { router } from 'expo-router';
import { hoursOf } from '@rules/claims';
import { useToPayQuery } from '@/context/timesheet-api';
import Button from '../Button';
import Card from '../Card';
import EmptyState from '../EmptyState';
import Notice from '../Notice';
import PagedList from '../PagedList';
import { Wrap } from '../Row';
import { useSheet } from '../SheetHost';
import Text from '../Text';
import CloseRunSheet from './CloseRunSheet';
import TeacherTotal, { idOfTeacher, Tags } from './TeacherTotal';
import { remarksOf, sizeOf } from './wording';

function Summary({ run, onClosed }) {
  const show = useSheet();
  const remarks = remarksOf(run);
  return (
    <Card>
      <Wrap spread>
        <Text kind="heading">{sizeOf(run)}</Text>
        <Button
          online
          icon="lock-closed-outline"
          title="Close pay run"
          disabled={!run.days && !run.asks_paid_up_to}
          onPress={() => show((close) => <CloseRunSheet run={run} onClose={close} onClosed={onClosed} />)}
        />
      </Wrap>
      {remarks.length > 0 && (
        <Wrap>
          <Tags tags={remarks} />
        </Wrap>
      )}
      {run.asks_paid_up_to && (
        <Notice
          title="You may have paid some of this already"
          detail="It includes timesheets approved before there were pay runs. Closing asks up to which date you have paid, and leaves those out."
        />
      )}
    </Card>
  );
}

/** The open pay run: each teacher's total, and the way to close it. */
export default function ToPay({ header, onClosed }) {
  const query = useToPayQuery();
  const run = query.currentData;
  return (
    <PagedList
      query={query}
      items={run?.items ?? []}
      keyExtractor={idOfTeacher}
      header={
        <>
          {header}
          {run && <Summary run={run} onClosed={onClosed} />}
        </>
      }
      empty={
        <EmptyState icon="cash-outline" title="Nothing to pay" detail="A timesheet comes here when it is approved." />
      }
      renderItem={({ item }) => (
        <TeacherTotal
          teacher={item}
          tags={[[hoursOf(item.hours), item.hours < 0 ? 'warn' : 'good'], ...remarksOf(item)]}
          onPress={() => router.push(`/pay/${idOfTeacher(item)}`)}
        />
      )}
    />
  );
}
