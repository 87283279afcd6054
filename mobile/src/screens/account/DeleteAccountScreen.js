import { countOf } from '@rules/wording';
import Button from '@/components/Button';
import Card from '@/components/Card';
import { useConfirm } from '@/components/Confirm';
import Loaded from '@/components/Loaded';
import Notice from '@/components/Notice';
import { Fact } from '@/components/Row';
import Screen, { Body } from '@/components/Screen';
import { useDeletionWarningsQuery } from '@/context/timesheet-api';
import { deleteAccount } from '@/context/lifecycle';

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
        <Loaded query={query}>
          {({ upcoming_jobs, unapproved_timesheets }) => (
            <>
              {upcoming_jobs > 0 && (
                <Notice
                  title={`You have ${countOf(upcoming_jobs, 'upcoming job')}`}
                  detail="Your bookings will be offered to other teachers, and the coordinators will be told."
                />
              )}
              {unapproved_timesheets > 0 && (
                <Notice
                  title={`You have ${countOf(unapproved_timesheets, 'timesheet')} not yet approved`}
                  detail="They will lose your name. Get them approved and paid first."
                />
              )}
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
