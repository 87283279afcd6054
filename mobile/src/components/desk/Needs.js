import { StyleSheet } from 'react-native';
import { itemsOf } from '@/context/api';
import { BY_THE_CLOCK, useDeskJobsInfiniteQuery, useUnopenedInfiniteQuery } from '@/context/desk-api';
import { tones, TOUCH } from '@/helpers/theme';
import Button from '../Button';
import Icon from '../Icon';
import MailTrouble from '../mail/MailTrouble';
import PagedList from '../PagedList';
import Text from '../Text';
import Touchable from '../Touchable';
import JobRow from './JobRow';
import { NEEDS, useUrgency } from './status';
import Unopened, { unopenedTitle } from './Unopened';

/** What is waiting for a coordinator: holders to ring, and jobs that are not filling by themselves. */
export function useNeeds() {
  const noticeQuery = useUnopenedInfiniteQuery(undefined, BY_THE_CLOCK);
  const jobQuery = useDeskJobsInfiniteQuery({ segment: 'attention' }, BY_THE_CLOCK);
  const notices = itemsOf(noticeQuery.data);
  const jobs = itemsOf(jobQuery.data).filter((job) => job.needs !== 'unseen');
  return { noticeQuery, jobQuery, notices, jobs, count: notices.length + jobs.length };
}

function reasonsOf({ notices, jobs }) {
  const unseen = notices.length > 1 ? `${notices.length} teachers to ring` : notices.map(unopenedTitle)[0];
  const counted = Object.entries(NEEDS).map(([name, reason]) => {
    const count = jobs.filter((job) => job.needs === name).length;
    return count > 1 ? `${reason} (${count})` : count && reason;
  });
  return [unseen, ...counted].filter(Boolean).join(' · ');
}

/** All of them in one line, however many there are. It opens their list. */
export function NeedsLine({ needs, open, onPress, style }) {
  const { count, notices, jobs, noticeQuery, jobQuery } = needs;
  const urgencies = [...notices, ...jobs].map(useUrgency());
  const { tint, text } = tones[urgencies.includes('bad') ? 'bad' : 'warn'];
  const more = noticeQuery.hasNextPage || jobQuery.hasNextPage ? '+' : '';
  return (
    <Touchable aria-expanded={open} style={[styles.line, { backgroundColor: tint }, style]} onPress={onPress}>
      <Icon name="alert-circle" size={22} color={text} />
      <Text kind="small" numberOfLines={1} most={1.3} style={styles.words}>
        <Text kind="smallStrong" most={1.3} color={text}>
          {`${count}${more} ${count === 1 ? 'needs' : 'need'} you: `}
        </Text>
        {reasonsOf(needs)}
      </Text>
      <Icon name={open ? 'chevron-up' : 'chevron-down'} color={text} />
    </Touchable>
  );
}

export function NeedsList({ needs: { noticeQuery, jobQuery, notices, jobs }, onClose }) {
  const header = (
    <>
      <MailTrouble />
      {notices.map((notice) => (
        <Unopened key={notice.id} notice={notice} />
      ))}
      {noticeQuery.hasNextPage && (
        <Button small look="plain" title="Show more to ring" onPress={() => noticeQuery.fetchNextPage()} />
      )}
    </>
  );
  return (
    <PagedList
      query={jobQuery}
      items={jobs}
      header={header}
      renderItem={({ item }) => <JobRow dated job={item} />}
      ListFooterComponent={<Button small look="plain" title="Show all jobs" style={styles.back} onPress={onClose} />}
    />
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TOUCH,
    paddingHorizontal: 12,
    borderRadius: 16,
  },
  words: { flex: 1 },
  back: { alignSelf: 'center', marginTop: 8 },
});
