import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { showToast } from '@/components/ui';
import { EMOTICONS_TOPIC, MAX_EMOTICON_BYTES, MAX_EMOTICONS_PER_LINK } from '@/contract/emoticons';
import { formatFileSize, i18n, translateError } from '@/lib/i18n';
import { invalidateTopic } from '@/lib/query';
import { EmoticonLinkError, MAX_PACK_FILE_BYTES } from '@/services/emoticons/source-pack';
import type { PackUploader, UploadedPacks } from '@/services/emoticons/upload-packs';

export interface LinkStatus {
  isPending: boolean;
  /** From 0 to 1. */
  progress: number;
  errorText: string | null;
}

interface SourceLinker<Source> extends LinkStatus {
  startLink: (source: Source, options?: { onSuccess: () => void }) => void;
}

function translateLinkError(error: unknown): string {
  if (!(error instanceof EmoticonLinkError)) return translateError(error);
  const limits = { maxSize: formatFileSize(MAX_PACK_FILE_BYTES), maxCount: MAX_EMOTICONS_PER_LINK };
  return i18n.t(`emoticons.error_${error.code}`, limits);
}

function showResult({ imageCount, skippedCount }: UploadedPacks): void {
  const addedText = i18n.t('emoticons.addedCount', { count: imageCount });
  const skippedText = i18n.t('emoticons.skippedCount', {
    count: skippedCount,
    limit: formatFileSize(MAX_EMOTICON_BYTES),
  });
  showToast(skippedCount > 0 ? `${addedText} ${skippedText}` : addedText);
}

export function useLinkSource<Source>(
  linkSource: (source: Source, onProgress: PackUploader['onProgress']) => Promise<UploadedPacks>,
): SourceLinker<Source> {
  const [progress, setProgress] = useState(0);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (source: Source) => linkSource(source, setProgress),
    onMutate: () => setProgress(0),
    onSuccess: showResult,
    onSettled: () => invalidateTopic(EMOTICONS_TOPIC),
    // The variables may hold a Matrix password, which must not stay in the mutation cache.
    gcTime: 0,
    meta: { isErrorHandled: true },
  });
  return { startLink: mutate, isPending, progress, errorText: error && translateLinkError(error) };
}
