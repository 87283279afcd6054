import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useReopenJobMutation } from '@/context/desk-api';
import { showToast } from '@/context/toast';
import { useNow } from '@/hooks/useNow';
import Text from '../Text';
import ActionSheet from './ActionSheet';
import { outcomeOf } from './status';
import WhichDays, { scopeOf, useLaterDays } from './WhichDays';

export default function ReopenSheet({ job, onClose }) {
  const dispatch = useDispatch();
  const [reopen] = useReopenJobMutation();
  const [following, setFollowing] = useState(false);
  const later = useLaterDays('reopen', job);
  const over = job.ends_at <= useNow();

  async function run() {
    const reopened = await reopen(scopeOf(job, following)).unwrap();
    dispatch(showToast(outcomeOf(reopened, following ? 'Days reopened' : 'Job reopened')));
  }

  return (
    <ActionSheet title="Reopen this job?" job={job} actions={[{ title: 'Yes, reopen it', run }]} onClose={onClose}>
      <Text>
        {over
          ? 'It is over, so nobody is alerted. You can then book the teacher who worked it.'
          : 'It goes back on the lists of the teachers who match. Nobody is alerted twice to one offer, so you may need to ring them.'}
      </Text>
      <WhichDays job={job} later={later} value={following} onChange={setFollowing} />
    </ActionSheet>
  );
}
