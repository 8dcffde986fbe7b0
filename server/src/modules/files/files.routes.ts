import { fileEndpoints, MAX_FILE_BYTES, storedFileSchema } from '@/contract/files';
import { receiveMultipartFile } from '../../http/multipart-file';
import { defineRoute, type Route } from '../../http/route';
import { sendFile, sendPreview } from './downloads';
import { getPreviewableFile, getReadableFile } from './file-access';
import { listRoomFiles } from './room-files.service';
import { createFile, createFileTooLargeError } from './uploads.service';

/** The allowance for the boundaries, part headers and `name` field around the file. */
const MULTIPART_OVERHEAD_BYTES = 64 * 1024;

export const fileRoutes: Route[] = [
  defineRoute(fileEndpoints.uploadFile, async ({ context, actor, request }) => {
    if (Number(request.get('Content-Length')) > MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES) {
      throw createFileTooLargeError();
    }
    const file = await receiveMultipartFile(request, (upload) => createFile(context, actor, upload));
    return { file: storedFileSchema.parse(file) };
  }),
  defineRoute(fileEndpoints.downloadFile, async ({ actor, params, ...exchange }) => {
    await sendFile(exchange, await getReadableFile(exchange.context.db, actor, params.id));
  }),
  defineRoute(fileEndpoints.downloadPreview, async ({ actor, params, ...exchange }) => {
    await sendPreview(exchange, await getPreviewableFile(exchange.context.db, actor, params.id));
  }),
  defineRoute(fileEndpoints.listRoomFiles, async ({ context, actor, params, query }) => ({
    items: await listRoomFiles(context.db, actor.memberId, params.id, query.before),
  })),
];
