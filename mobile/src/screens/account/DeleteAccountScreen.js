import { formatDate } from '@rules/time';
import { countOf } from '@rules/wording';
import Button from '@/components/Button';
import Card from '@/components/Card';
import { useConfirm } from '@/components/Confirm';
import Loaded from '@/components/Loaded';
import Notice from '@/components/Notice';
import { Fact, Wrap } from '@/components/Row';
import Screen, { Body } from '@/components/Screen';
import Text from '@/components/Text';
import DayTag from '@/components/timesheets/DayTag';
import Payments from '@/components/timesheets/Payments';
import { useDeletionWarningsQuery } from '@/context/timesheet-api';
import { deleteAccount } from '@/context/lifecycle';

const UnpaidDays = ({ days }) => (
  <>
    <Notice
      title={`${countOf(days.length, 'worked day')} will lose your name`}
      detail="These have not gone to payroll, or are being corrected. Without your name the agency may be unable to pay them, so get them paid first."
    />
    <Card>
      {days.map(({ job_id, date, school_name, status, hours, correction }) => (
        <Wrap spread key={job_id}>
          <Text>{`${formatDate(date)} · ${school_name}`}</Text>
          {correction ? (
            <Payments payments={[correction]} />
          ) : (
            <DayTag status={status} hours={hours} title={status === 'missing' ? 'Unclaimed' : undefined} />
          )}
        </Wrap>
      ))}
    </Card>
  </>
);

export default function DeleteAccountScreen() {
  const confirm = useConfirm();
  const query = useDeletionWarningsQuery();

  async function remove() {
    if (await confirm({ title: 'Delete your account?', message: 'This cannot be undone.', yes: 'Delete for good' }))
      await deleteAccount();
  }

  return (
    <Screen title="Delete account">
      <Body>
        <Loaded fresh query={query}>
          {({ upcoming_jobs, days }) => (
            <>
              {upcoming_jobs > 0 && (
                <Notice
                  title={`You have ${countOf(upcoming_jobs, 'upcoming job')}`}
                  detail="Your bookings will be offered to other teachers, and the coordinators will be told."
                />
              )}
              {days.length > 0 && <UnpaidDays days={days} />}
              <Card title="What happens">
                <Fact icon="trash-outline">
                  Your application, documents, profile, preferences and availability are removed.
                </Fact>
                <Fact icon="log-out-outline">You are signed out on every device.</Fact>
                <Fact icon="time-outline">Timesheets are kept for payroll records, without your name or notes.</Fact>
              </Card>
              <Button online look="danger" title="Delete my account" onPress={remove} />
            </>
          )}
        </Loaded>
      </Body>
    </Screen>
  );
}
