import { useDispatch } from 'react-redux';
import { PAY_FILES } from '@rules/claims';
import { formatDate } from '@rules/time';
import { usePayRunsInfiniteQuery, useUndoPayRunMutation } from '@/context/timesheet-api';
import { showDone } from '@/context/toast';
import Button, { ButtonRow } from '../Button';
import Card from '../Card';
import { useConfirm } from '../Confirm';
import EmptyState from '../EmptyState';
import PagedList from '../PagedList';
import Row from '../Row';
import { useSavePayRun } from './useSavePayRun';
import { byWhom, sizeOf } from './wording';

function Undo({ run }) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const [undo] = useUndoPayRunMutation();
  async function ask() {
    const message = `${sizeOf(run)} will be to pay again. If payroll has already used its file, they would be paid twice.`;
    if (!(await confirm({ title: `Undo pay run ${run.number}?`, message, yes: 'Undo this run' }))) return;
    await undo({ id: run.id }).unwrap();
    dispatch(showDone(`Pay run ${run.number} undone`));
  }
  return <Button online small look="plain" title="Undo" onPress={ask} />;
}

function PastRun({ run, latest }) {
  const save = useSavePayRun();
  const lines = [
    `Closed ${byWhom(run.closed_by_name, run.closed_at)}`,
    run.paid_up_to && `Leaves out what was already paid, up to ${formatDate(run.paid_up_to)}`,
  ];
  return (
    <Card testID={`pay-run-${run.number}`}>
      <Row title={`Pay run ${run.number}: ${sizeOf(run)}`} detail={lines.filter(Boolean).join('\n')} />
      <ButtonRow>
        {Object.entries(PAY_FILES).map(([by, title]) => (
          <Button
            key={by}
            online
            small
            look="plain"
            icon="download-outline"
            title={title}
            onPress={() => save(run, by)}
          />
        ))}
        {latest && <Undo run={run} />}
      </ButtonRow>
    </Card>
  );
}

export default function PastRuns({ header }) {
  return (
    <PagedList
      query={usePayRunsInfiniteQuery()}
      header={header}
      style={{ gap: 12 }}
      empty={<EmptyState icon="albums-outline" title="No pay runs yet" detail="Close the first under To pay." />}
      renderItem={({ item, index }) => <PastRun run={item} latest={index === 0} />}
    />
  );
}
