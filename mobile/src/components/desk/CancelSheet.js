import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { countOf, isRun } from '@rules/wording';
import { useCancelJobMutation, useEndJobMutation } from '@/context/desk-api';
import { showDone } from '@/context/toast';
import { useNow } from '@/hooks/useNow';
import Text from '../Text';
import ActionSheet from './ActionSheet';
import { holderOf } from './status';
import WhichDays from './WhichDays';

function consequenceOf(job, holder, { started, following }) {
  const staying = isRun(job) && job.days.filter(({ date }) => (following ? date < job.date : date !== job.date)).length;
  if (staying) return `${countOf(staying, 'other day')} will stay on offer.`;
  if (!holder) return 'It will leave every teacher’s list.';
  return started
    ? `This job has started. If you go on, ${holder} cannot send a timesheet for it.`
    : `${holder} will be told.`;
}

export default function CancelSheet({ job, onClose }) {
  const dispatch = useDispatch();
  const now = useNow();
  const [cancel] = useCancelJobMutation();
  const [end] = useEndJobMutation();
  const [following, setFollowing] = useState(isRun(job) && job.days[0].id === job.id);
  const holder = holderOf(job);
  const started = job.starts_at <= now;

  const running = (write, done) => async () => {
    await write({ id: job.id, revision: job.revision, following }).unwrap();
    dispatch(showDone(done));
  };
  const actions = [
    holder &&
      started &&
      job.ends_at > now &&
      !following && { title: 'End it now instead', run: running(end, 'Job ended') },
    following
      ? { title: 'Yes, cancel them', look: 'danger', run: running(cancel, 'Days cancelled') }
      : { title: 'Yes, cancel it', look: 'danger', run: running(cancel, 'Job cancelled') },
  ];

  return (
    <ActionSheet title="Cancel this job?" job={job} actions={actions.filter(Boolean)} onClose={onClose}>
      <Text>{consequenceOf(job, holder, { started, following })}</Text>
      <WhichDays job={job} value={following} onChange={setFollowing} />
    </ActionSheet>
  );
}
