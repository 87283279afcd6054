import { router } from 'expo-router';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useReplaceHolderMutation } from '@/context/desk-api';
import { showToast } from '@/context/toast';
import { useNow } from '@/hooks/useNow';
import Text from '../Text';
import Toggle from '../Toggle';
import ActionSheet from './ActionSheet';
import { holderOf, outcomeOf } from './status';
import WhichDays from './WhichDays';

/** Takes a job from its holder and offers it afresh to everyone else, as after a sick call. It then opens the new job. */
export default function ReplaceSheet({ job, onClose }) {
  const dispatch = useDispatch();
  const [replace] = useReplaceHolderMutation();
  const [following, setFollowing] = useState(false);
  const [unavailable, setUnavailable] = useState(false);
  const [told, setTold] = useState(false);
  const started = job.starts_at <= useNow();

  async function run() {
    const fresh = await replace({ id: job.id, revision: job.revision, following, unavailable, told }).unwrap();
    dispatch(showToast(outcomeOf(fresh, 'Replacement posted')));
    router.replace(`/job/${fresh.id}`);
  }

  return (
    <ActionSheet
      title={`Replace ${holderOf(job)}`}
      job={job}
      actions={[{ title: 'Find a replacement', run }]}
      onClose={onClose}
    >
      <Text>
        {started
          ? 'They keep the part already worked. The rest goes out as a new job to everyone else who matches.'
          : 'They are taken off this job, and it goes out afresh to everyone else who matches.'}
      </Text>
      <WhichDays job={job} value={following} onChange={setFollowing} />
      <Toggle
        title={following ? 'Mark them off those days' : 'Mark them off that day'}
        detail="So that they are offered nothing else"
        value={unavailable}
        onChange={setUnavailable}
      />
      <Toggle title="They already know" detail="So that nobody is asked to ring them" value={told} onChange={setTold} />
    </ActionSheet>
  );
}
