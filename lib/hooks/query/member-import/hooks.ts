import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { LocalFile } from '@/api/files/local-file';
import { importMembers } from '@/api/members/import.api';
import { DEPARTMENTS_TOPIC } from '@/contract/departments';
import type { ImportResult } from '@/contract/member-import';
import { MEMBERS_TOPIC } from '@/contract/members';
import { invalidateTopic } from '@/lib/query';

export function usePreviewImport(): UseMutationResult<ImportResult, Error, LocalFile> {
  return useMutation({
    mutationFn: (file) => importMembers(file, { preview: true }),
    meta: { isErrorHandled: true },
  });
}

export function useImportMembers(): UseMutationResult<ImportResult, Error, LocalFile> {
  return useMutation({
    mutationFn: (file) => importMembers(file, { preview: false }),
    onSuccess: () => Promise.all([invalidateTopic(MEMBERS_TOPIC), invalidateTopic(DEPARTMENTS_TOPIC)]),
  });
}
