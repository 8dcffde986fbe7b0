import * as z from '@/tree-shaken/zod';
import { defineEndpoint } from './endpoint';
import { counterParamSchema, counterSchema, idParamsSchema, idSchema, instantSchema } from './fields';

export const MAX_FILE_BYTES = 300 * 1024 ** 2;
export const FILE_NAME_MAX_LENGTH = 255;
export const ROOM_FILES_PAGE_SIZE = 50;
export const DEFAULT_MIME = 'application/octet-stream';

/** What a message or post shows of a file. */
export const fileSummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  mime: z.string(),
  sizeBytes: z.number(),
  /** The upright size in pixels. `null` unless `hasPreview`. */
  width: z.number().nullable(),
  height: z.number().nullable(),
  hasPreview: z.boolean(),
});
export type FileSummary = z.infer<typeof fileSummarySchema>;

export const storedFileSchema = fileSummarySchema.extend({
  workspaceId: idSchema,
  ownerId: idSchema,
  storageKey: z.string(),
  createdAt: instantSchema,
});
export type StoredFile = z.infer<typeof storedFileSchema>;

const roomFileSchema = z.object({
  messageId: idSchema,
  seq: counterSchema,
  senderId: idSchema.nullable(),
  createdAt: instantSchema,
  file: fileSummarySchema,
});
export type RoomFile = z.infer<typeof roomFileSchema>;

/** Control characters, and the bidirectional controls that can make `fdp.exe` display as `exe.pdf`. */
const HIDDEN_CHARACTERS = /[\p{Cc}\u202A-\u202E\u2066-\u2069\uD800-\uDFFF]/gu;

/** The extension with its dot, or an empty string. */
export function getFileExtension(name: string): string {
  return name.match(/.(\.[A-Za-z0-9]{1,12})$/)?.[1] ?? '';
}

/** Returns a name that is safe to display and to save. NFC joins the Hangul and accents that macOS splits. */
export function normalizeFileName(rawName: string): string {
  const name = rawName.replace(HIDDEN_CHARACTERS, '').replace(/[/\\]/g, '_').normalize('NFC').trim();
  if (/^\.*$/.test(name)) return 'file';
  const codePoints = [...name];
  if (codePoints.length <= FILE_NAME_MAX_LENGTH) return name;
  const extension = getFileExtension(name);
  return (codePoints.slice(0, FILE_NAME_MAX_LENGTH - extension.length).join('') + extension).trim();
}

export const fileEndpoints = {
  /** Multipart, with the bytes in `file`. An optional `name` field before it overrides the part's file name. */
  uploadFile: defineEndpoint({
    method: 'post',
    path: '/files',
    access: 'member',
    response: z.object({ file: storedFileSchema }),
  }),
  downloadFile: defineEndpoint({
    method: 'get',
    path: '/files/:id',
    access: 'member',
    acceptsFileCookie: true,
    params: idParamsSchema,
  }),
  downloadPreview: defineEndpoint({
    method: 'get',
    path: '/files/:id/preview',
    access: 'member',
    acceptsFileCookie: true,
    params: idParamsSchema,
  }),
  /** The newest files of the room and its threads whose `seq` is below `before`. */
  listRoomFiles: defineEndpoint({
    method: 'get',
    path: '/rooms/:id/files',
    access: 'member',
    params: idParamsSchema,
    query: z.object({ before: counterParamSchema.optional() }),
    response: z.object({ items: z.array(roomFileSchema) }),
  }),
};
