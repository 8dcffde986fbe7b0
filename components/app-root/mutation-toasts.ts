import { hasErrorCode } from '@/api/http';
import { showToast } from '@/components/ui';
import { i18n, translateError } from '@/lib/i18n';
import { queryClient } from '@/lib/query';

const SLOW_MUTATION_THRESHOLD_MS = 8000;

/** Shows a toast when a mutation is slow or fails, so that no save fails silently. */
export function watchMutations(): void {
  const timersByMutationId = new Map<number, ReturnType<typeof setTimeout>>();

  queryClient.getMutationCache().subscribe((event) => {
    if (event.type !== 'updated') return;
    const { mutationId, state, meta } = event.mutation;
    clearTimeout(timersByMutationId.get(mutationId));
    timersByMutationId.delete(mutationId);

    if (state.status === 'pending') {
      const timer = setTimeout(() => showToast(i18n.t('common.slowRequest')), SLOW_MUTATION_THRESHOLD_MS);
      timersByMutationId.set(mutationId, timer);
    }
    if (state.status === 'error' && !meta?.isErrorHandled && !hasErrorCode(state.error, 'cancelled')) {
      showToast(translateError(state.error), { tone: 'danger' });
    }
  });
}
