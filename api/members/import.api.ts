import { createFileForm, type LocalFile } from '@/api/files/local-file';
import { ApiError, callEndpoint } from '@/api/http';
import { type ImportResult, MAX_IMPORT_FILE_BYTES, memberImportEndpoints } from '@/contract/member-import';

const IMPORT_TIMEOUT_MS = 120_000;

export async function importMembers(file: LocalFile, query: { preview: boolean }): Promise<ImportResult> {
  if (file.sizeBytes > MAX_IMPORT_FILE_BYTES) throw new ApiError('csv_too_large');
  return callEndpoint(
    memberImportEndpoints.importMembers,
    { query: { preview: String(query.preview) } },
    { data: createFileForm(file), timeout: IMPORT_TIMEOUT_MS },
  );
}
