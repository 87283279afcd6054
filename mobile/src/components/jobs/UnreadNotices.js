import { router } from 'expo-router';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { api } from '@/context/api';
import { hideBannerFor, NOTICE_TONES } from '@/context/banners';
import { NOTICES, useLiveNoticesQuery, useOpenNotificationMutation } from '@/context/inbox-api';
import { destinationOf } from '@/helpers/destinations';
import { useNow } from '@/hooks/useNow';
import { useHeldRows } from '@/hooks/useStill';
import Button from '../Button';
import Notice from '../Notice';

// For a saved notice that speaks of a day that is now over, among others. Only the server can word the rest.
const OUTWORN = { title: 'There is news about your booking', detail: 'Check its days when you are online.' };

/** What has happened to a job that the teacher holds or held, unless its days are over. */
export function HolderNotice({ notice: { kind, title, body, reword_at, live_until }, onOpen, onSeen }) {
  const dispatch = useDispatch();
  const now = useNow();
  const [outworn, over] = [reword_at, live_until].map((instant) => Boolean(instant) && instant <= now);
  useEffect(() => {
    if (outworn) dispatch(api.util.invalidateTags([NOTICES, 'Inbox', 'Job']));
  }, [outworn, reword_at, dispatch]);

  if (over) return null;
  return (
    <Notice {...(outworn ? OUTWORN : { tone: NOTICE_TONES[kind], title, detail: body })}>
      {onSeen && (
        <>
          {onOpen && <Button small role="link" look="plain" title="See the job" onPress={onOpen} />}
          {!outworn && <Button guard small online look="plain" title="I have seen this" onPress={onSeen} />}
        </>
      )}
    </Notice>
  );
}

/** Each stays until it has been seen, on this device or another. None comes or goes while `still`. */
export default function UnreadNotices({ still }) {
  const dispatch = useDispatch();
  const { data } = useLiveNoticesQuery(undefined, { refetchOnMountOrArgChange: false });
  const [markSeen] = useOpenNotificationMutation();
  function acknowledge(notice) {
    dispatch(hideBannerFor(notice));
    return markSeen({ id: notice.id }).unwrap();
  }
  return useHeldRows(data?.items ?? [], still).map((notice) => (
    <HolderNotice
      key={notice.id}
      notice={notice}
      onOpen={() => router.push(destinationOf(notice))}
      onSeen={() => acknowledge(notice)}
    />
  ));
}
