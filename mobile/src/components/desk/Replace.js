import { router } from 'expo-router';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { londonDate } from '@rules/time';
import { useReplaceHolderMutation } from '@/context/desk-api';
import { teacherApi } from '@/context/teacher-api';
import { showToast } from '@/context/toast';
import { useNow } from '@/hooks/useNow';
import Button from '../Button';
import Notice from '../Notice';
import { useSheet } from '../SheetHost';
import Text from '../Text';
import Toggle from '../Toggle';
import ActionSheet from './ActionSheet';
import { daysIn, holderOf, outcomeOf } from './status';
import WhichDays, { scopeOf, useLaterDays } from './WhichDays';

function consequenceOf({ started, over, no_show }) {
  const unpaid = 'They keep no part of the day, and are not asked for a timesheet.';
  if (over) return `${unpaid} The day becomes Unfilled.`;
  if (no_show) return `${unpaid} The rest of it goes out as a new job.`;
  return started
    ? 'They keep the part already worked. The rest goes out as a new job to everyone else who matches.'
    : 'They are taken off this job, and it goes out afresh to everyone else who matches.';
}

/** Once the day is over, all that can be said is that its holder never came. */
function ReplaceSheet({ job, open, onClose }) {
  const dispatch = useDispatch();
  const now = useNow();
  const [replace] = useReplaceHolderMutation();
  // Kept from when the sheet opened, so that the day's ending cannot turn a Replace into a claim that they never came.
  const [over] = useState(job.ends_at <= now);
  const [choices, setChoices] = useState({ following: false, no_show: over, unavailable: false, told: false });
  const choice = (name) => ({ value: choices[name], onChange: (value) => setChoices({ ...choices, [name]: value }) });
  const later = useLaterDays('replace', job);
  const started = job.starts_at <= now;
  const holder = holderOf(job);
  const ofOthers = later.filter((day) => choices.following && day.assigned_to !== job.assigned_to);

  async function run() {
    const fresh = await replace({ ...scopeOf(job, choices.following), ...choices }).unwrap();
    dispatch(showToast(outcomeOf(fresh, fresh.unfilled ? `${holder} is off this job` : 'Replacement posted')));
    if (!fresh.unfilled) open(`/job/${fresh.id}`);
  }

  return (
    <ActionSheet
      title={over ? `${holder} did not turn up` : `Replace ${holder}`}
      job={job}
      actions={[over ? { title: 'Take them off it', look: 'danger', run } : { title: 'Find a replacement', run }]}
      onClose={onClose}
    >
      <Text>{consequenceOf({ started, over, ...choices })}</Text>
      <WhichDays job={job} later={later} {...choice('following')} />
      {ofOthers.length > 0 && (
        <Notice
          title={`This also replaces ${[...new Set(ofOthers.map(holderOf))].join(' and ')}`}
          detail={`They lose ${daysIn(ofOthers)}, and are not offered the new job.`}
        />
      )}
      {job.date <= londonDate(now) && !over && (
        <Toggle title="Did not turn up" detail="So that they are not paid for it" {...choice('no_show')} />
      )}
      {(!over || choices.following) && (
        <>
          <Toggle
            title={choices.following ? 'Mark them off those days' : 'Mark them off that day'}
            detail={`So that ${holder} is offered nothing else`}
            {...choice('unavailable')}
          />
          <Toggle title="They already know" detail={`So that nobody is asked to ring ${holder}`} {...choice('told')} />
        </>
      )}
    </ActionSheet>
  );
}

/**
 * Takes a job from its holder and offers it afresh to everyone else, as after a sick call, and then opens the new job.
 * A job that is `listed` comes without its cover, which is fetched first.
 */
export default function Replace({ job, listed, ...button }) {
  const show = useSheet();
  const [fetchJob] = teacherApi.endpoints.job.useLazyQuery();
  async function press() {
    const whole = listed ? await fetchJob(job.id).unwrap() : job;
    const open = listed ? router.push : router.replace;
    if (listed && whole.status !== 'assigned') return open(`/job/${job.id}`);
    return show((close) => <ReplaceSheet job={whole} open={open} onClose={close} />);
  }
  return <Button online icon="swap-horizontal" title="Replace" {...button} onPress={press} />;
}
