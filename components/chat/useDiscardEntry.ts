import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '@/components/ui';
import { useChatServices } from '@/lib/hooks/chat';

/** Returns a function that discards the outbox entry of `clientId` after confirmation. */
export function useDiscardEntry(clientId: string): () => Promise<void> {
  const { t } = useTranslation();
  const { mutate: discardEntry } = useMutation({ mutationFn: useChatServices().outbox.discardEntry });

  return async () => {
    const isConfirmed = await confirmAction({
      title: t('conversation.discardTitle'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) discardEntry(clientId);
  };
}
