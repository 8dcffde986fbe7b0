import { useEffect } from 'react';
import type { AlertItem } from '@/contract/integrations';
import { useAlerts, useMarkAlertsRead } from '@/lib/hooks/query/integrations';
import type { PagedList } from '@/lib/hooks/query/paged-list';
import { useIsViewing } from '@/lib/hooks/useIsViewing';

/** Marks the alerts read while the screen is visible. Their `isUnread` changes only at the next load. */
export function useAlertFeed(): PagedList<AlertItem> {
  const alerts = useAlerts();
  const isViewing = useIsViewing();
  const { mutate: markAlertsRead } = useMarkAlertsRead();
  const newestUnreadId = alerts.data?.find(({ isUnread }) => isUnread)?.message.id;

  useEffect(() => {
    if (isViewing && newestUnreadId) markAlertsRead(newestUnreadId);
  }, [isViewing, newestUnreadId, markAlertsRead]);

  return alerts;
}
