import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FileCard } from '@/components/files';
import { IconButton } from '@/components/ui';
import { useChatServices, useUploadProgress } from '@/lib/hooks/chat';
import { openRetainedFile } from '@/services/files/retained-files';
import type { OutboxEntry, PendingAttachment } from '@/services/outbox';

export interface PendingFileCardProps {
  entry: OutboxEntry;
  attachment: PendingAttachment;
}

/** A file in the outbox, with its progress and a cancel button. */
export function PendingFileCard({
  entry: { clientId, status },
  attachment,
}: PendingFileCardProps): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useChatServices();
  const progress = useUploadProgress(clientId);
  const { mutate: discardEntry } = useMutation({ mutationFn: outbox.discardEntry });
  const { data: retainedFile } = useQuery({
    queryKey: ['retained-file', attachment.localKey],
    queryFn: () => openRetainedFile(attachment.localKey),
    gcTime: 0,
  });
  const cancelButton = (
    <IconButton
      icon="close"
      variant="plain"
      label={t('files.cancelUpload', { name: attachment.name })}
      onPress={() => discardEntry(clientId)}
    />
  );
  return (
    <FileCard
      file={{ ...attachment, uri: retainedFile?.uri }}
      progress={progress}
      actions={status === 'pending' && cancelButton}
    />
  );
}
