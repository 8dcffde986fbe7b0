import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FileThumbnail } from '@/components/files';
import { CheckboxRow, IconTile } from '@/components/ui';
import type { UsageFile } from '@/contract/usage';
import { useDisplayName } from '@/lib/hooks/query/members';
import { formatFileSize, formatListTimestamp } from '@/lib/i18n';

export interface UsageFileRowProps {
  file: UsageFile;
  showsOwner: boolean;
  isSelected: boolean;
  onToggle: () => void;
}

export function UsageFileRow({ file, showsOwner, isSelected, onToggle }: UsageFileRowProps): ReactNode {
  const { t } = useTranslation();
  const ownerName = useDisplayName(file.ownerId);
  const details = [
    formatFileSize(file.sizeBytes),
    showsOwner && ownerName,
    formatListTimestamp(file.createdAt),
  ];
  return (
    <CheckboxRow
      leading={
        file.summary ? (
          <FileThumbnail file={file.summary} />
        ) : (
          <IconTile icon="lock-closed" tone="neutral" size={40} />
        )
      }
      title={file.summary?.name ?? t('usage.privateFile')}
      subtitle={details.filter(Boolean).join(' · ')}
      isChecked={isSelected}
      onChange={onToggle}
    />
  );
}
