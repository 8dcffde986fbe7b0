import { focusManager, type MutationMeta, onlineManager } from '@tanstack/react-query';
import { throttle } from '@/tree-shaken/es-toolkit';
import { ApiError, hasErrorCode, isTransientError } from '@/api/http/api-error';
import { SLOW_REQUEST_THRESHOLD_MS, subscribeToSlowReads } from '@/api/http/slow-reads';
import { showToast } from '@/components/ui';
import { i18n, translateError } from '@/lib/i18n';
import { queryClient } from '@/lib/query';

const SLOW_READ_TOAST_INTERVAL_MS = 5 * 60_000;
const REFETCH_TOAST_INTERVAL_MS = 30_000;

function showSlowRequestToast(): void {
  showToast(i18n.t('common.slowRequest'));
}

/** A slow link delays every read, so they share one toast. Offline, the banner already explains the delay. */
export function watchSlowReads(): void {
  const showThrottledToast = throttle(showSlowRequestToast, SLOW_READ_TOAST_INTERVAL_MS, {
    edges: ['leading'],
  });
  subscribeToSlowReads(() => {
    if (onlineManager.isOnline() && focusManager.isFocused()) showThrottledToast();
  });
}

function isShownByForm(error: unknown, { isErrorHandled, handledField }: MutationMeta = {}): boolean {
  if (isErrorHandled) return true;
  return handledField !== undefined && error instanceof ApiError && handledField in error.fields;
}

/** Shows a toast when a mutation is slow or fails, so that no save fails silently. */
export function watchMutations(): void {
  const timersByMutationId = new Map<number, ReturnType<typeof setTimeout>>();

  queryClient.getMutationCache().subscribe((event) => {
    if (event.type !== 'updated') return;
    const { mutationId, state, meta } = event.mutation;
    clearTimeout(timersByMutationId.get(mutationId));
    timersByMutationId.delete(mutationId);

    if (state.status === 'pending') {
      const timer = setTimeout(showSlowRequestToast, SLOW_REQUEST_THRESHOLD_MS);
      timersByMutationId.set(mutationId, timer);
    }
    if (
      state.status === 'error' &&
      !isShownByForm(state.error, meta) &&
      !hasErrorCode(state.error, 'cancelled')
    ) {
      showToast(translateError(state.error), { tone: 'danger' });
    }
  });
}

/** A failed refetch leaves the cached data on screen. Offline the banner says so; online, this toast does. */
export function watchRefetches(): void {
  const showRefetchError = throttle(
    (error: unknown) => showToast(translateError(error), { tone: 'danger' }),
    REFETCH_TOAST_INTERVAL_MS,
    { edges: ['leading'] },
  );
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'error') return;
    const { error, data } = event.query.state;
    if (data !== undefined && isTransientError(error) && onlineManager.isOnline()) showRefetchError(error);
  });
}
