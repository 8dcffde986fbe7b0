import { MAX_IMPORT_FILE_BYTES, memberImportEndpoints } from '@/contract/member-import';
import { ApiError } from '../../errors/api-error';
import { type MultipartFile, receiveMultipartFile } from '../../http/multipart-file';
import { defineRoute, type Route } from '../../http/route';
import { importMembers } from './member-import.service';

async function readImportFile(file: MultipartFile): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let sizeBytes = 0;
  for await (const chunk of file.chunks) {
    sizeBytes += chunk.length;
    if (sizeBytes > MAX_IMPORT_FILE_BYTES) {
      throw new ApiError('csv_too_large', `The file exceeds ${MAX_IMPORT_FILE_BYTES} bytes. Split it.`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

export const memberImportRoutes: Route[] = [
  defineRoute(memberImportEndpoints.importMembers, async ({ context, actor, query, request }) =>
    importMembers(context, actor, await receiveMultipartFile(request, readImportFile), query.preview),
  ),
];
