import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { countOf, isRun } from '@rules/wording';
import { useCancelJobMutation, useEndJobMutation } from '@/context/desk-api';
import { showDone } from '@/context/toast';
import { useNow } from '@/hooks/useNow';
import Text from '../Text';
import ActionSheet from './ActionSheet';
import { holderOf } from './status';
import WhichDays, { scopeOf, useLaterDays } from './WhichDays';

function consequenceOf(job, later, started) {
  const days = [job, ...later];
  const holder = holderOf(job);
  const holders = [...new Set(days.map(holderOf).filter(Boolean))];
  const staying = isRun(job) && job.days.filter(({ id }) => !days.some((day) => day.id === id)).length;
  const sentences = [
    started && holder && `This job has started. If you go on, ${holder} cannot send a timesheet for it.`,
    holders.length && `${holders.join(' and ')} will be told.`,
    staying && `${countOf(staying, 'other day')} will stay on offer.`,
  ];
  return sentences.filter(Boolean).join(' ') || 'It will leave every teacher’s list.';
}

export default function CancelSheet({ job, onClose }) {
  const dispatch = useDispatch();
  const now = useNow();
  const [cancel] = useCancelJobMutation();
  const [end] = useEndJobMutation();
  const later = useLaterDays('cancel', job);
  const [following, setFollowing] = useState(isRun(job) && job.days[0].id === job.id && !later.some(holderOf));
  const holder = holderOf(job);
  const started = job.starts_at <= now;

  const running = (write, done) => async () => {
    await write(scopeOf(job, following)).unwrap();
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
      <Text>{consequenceOf(job, following ? later : [], started)}</Text>
      <WhichDays job={job} later={later} value={following} onChange={setFollowing} />
    </ActionSheet>
  );
}
