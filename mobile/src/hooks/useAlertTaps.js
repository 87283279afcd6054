import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { acceptJob } from '@/context/responses';
import { destinationOf, goTo } from '@/helpers/destinations';
import { pushService } from '@/push/service';

/** Opens what a tapped alert is about. Its Accept button also accepts the version that was alerted. */
export function useAlertTaps() {
  const dispatch = useDispatch();
  const userId = useSelector((state) => state.session.userId);
  useEffect(
    () =>
      pushService.onTap((alert, { accept }) => {
        if (alert.user_id !== userId) return;
        goTo(destinationOf(alert));
        if (accept) dispatch(acceptJob({ id: alert.job_id, version: alert.version }));
      }),
    [dispatch, userId],
  );
}
