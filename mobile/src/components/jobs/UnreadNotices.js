import { router } from 'expo-router';
import { NOTICE_TONES } from '@/context/banners';
import { useLiveNoticesQuery } from '@/context/inbox-api';
import { destinationOf } from '@/helpers/destinations';
import Button from '../Button';
import Notice from '../Notice';

/** What has happened to a job that the teacher holds or held. */
export const HolderNotice = ({ notice: { kind, title, body }, children }) => (
  <Notice tone={NOTICE_TONES[kind]} title={title} detail={body}>
    {children}
  </Notice>
);

/** Each stays until its job has been opened, on this device or another. */
export default function UnreadNotices() {
  const { data } = useLiveNoticesQuery(undefined, { refetchOnMountOrArgChange: false });
  return data?.items.map((notice) => (
    <HolderNotice key={notice.id} notice={notice}>
      <Button small role="link" look="plain" title="See the job" onPress={() => router.push(destinationOf(notice))} />
    </HolderNotice>
  ));
}
