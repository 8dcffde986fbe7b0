import { useTranslation } from 'react-i18next';
import { MAX_BADGE_COUNT } from '@/contract/unread';
import { useUnreadAlertCount } from '@/lib/hooks/query/integrations';
import { useOpenTodoCount } from '@/lib/hooks/query/todos';
import { useUsage } from '@/lib/hooks/query/usage';

/** "4 open". */
export function useOpenTodoText(): string | undefined {
  const { t } = useTranslation();
  const count = useOpenTodoCount();
  return count > 0 ? t('todos.openCount', { count }) : undefined;
}

/** "2 new". */
export function useUnreadAlertText(): string | undefined {
  const { t } = useTranslation();
  const count = useUnreadAlertCount();
  if (count === 0) return undefined;
  return count < MAX_BADGE_COUNT ? t('integrations.newCount', { count }) : t('integrations.newOverMaximum');
}

/** "38%": the used share of the storage or of the seats, whichever is higher. */
export function useUsageText(): string | undefined {
  const { i18n } = useTranslation();
  const { data: usage } = useUsage();
  if (!usage) return undefined;
  const ratio = Math.max(
    usage.storageUsedBytes / usage.storageLimitBytes,
    usage.seatCount / usage.memberLimit,
  );
  return ratio.toLocaleString(i18n.language, { style: 'percent' });
}
