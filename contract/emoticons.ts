import * as z from '@/tree-shaken/zod';
import { defineEndpoint } from './endpoint';
import { createLineSchema, emptySchema, idParamsSchema, idSchema, instantSchema, nameSchema } from './fields';
import { FILE_NAME_MAX_LENGTH, type FileSummary } from './files';

export const EMOTICONS_TOPIC = 'emoticons';

export const MAX_EMOTICON_BYTES = 2 * 1024 ** 2;
export const MAX_EMOTICONS_PER_LINK = 500;
export const MAX_EMOTICON_LINKS = 20;

const EMOTICON_MIMES = ['image/png', 'image/apng', 'image/webp', 'image/gif', 'image/jpeg'];
const LINKED_REF_PREFIX = 'file:';

/** `hasPreview` shows that the server could decode the image. */
export function isEmoticonImage({ mime, sizeBytes, hasPreview }: FileSummary): boolean {
  return hasPreview && EMOTICON_MIMES.includes(mime) && sizeBytes <= MAX_EMOTICON_BYTES;
}

/** A message's `emoticonRef` is `file:<file id>` for a linked emoticon, or `starter:<name>` for a bundled one. */
export function createLinkedEmoticonRef(fileId: string): string {
  return LINKED_REF_PREFIX + fileId;
}

/** The id of the file that holds a linked emoticon's image, or `undefined` for any other `emoticonRef`. */
export function getEmoticonFileId(emoticonRef: string): string | undefined {
  if (!emoticonRef.startsWith(LINKED_REF_PREFIX)) return undefined;
  return idSchema.safeParse(emoticonRef.slice(LINKED_REF_PREFIX.length)).data;
}

export const EMOTICON_SOURCES = ['matrix', 'pack_file'] as const;
export const EMOTICON_LINK_STATUSES = ['linked', 'failed'] as const;

export const emoticonPackSchema = z.object({
  packId: z.string(),
  name: z.string(),
  itemRefs: z.array(z.string()),
});
export type EmoticonPack = z.infer<typeof emoticonPackSchema>;

export const emoticonLinkSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  source: z.enum(EMOTICON_SOURCES),
  /** The Matrix user id or the pack file's name. */
  sourceName: z.string(),
  /** The picker shows the packs only while the status is `linked`. */
  status: z.enum(EMOTICON_LINK_STATUSES),
  packs: z.array(emoticonPackSchema),
  linkedAt: instantSchema,
});
export type EmoticonLink = z.infer<typeof emoticonLinkSchema>;

const newPackSchema = z.object({
  name: nameSchema,
  fileIds: z.array(idSchema).min(1).max(MAX_EMOTICONS_PER_LINK),
});

export const newEmoticonLinkSchema = z.object({
  source: z.enum(EMOTICON_SOURCES),
  sourceName: createLineSchema(FILE_NAME_MAX_LENGTH).min(1),
  packs: z.array(newPackSchema).min(1).max(MAX_EMOTICONS_PER_LINK),
});
export type NewEmoticonLink = z.infer<typeof newEmoticonLinkSchema>;

export const emoticonEndpoints = {
  listLinks: defineEndpoint({
    method: 'get',
    path: '/emoticon-links',
    access: 'member',
    response: z.object({ links: z.array(emoticonLinkSchema) }),
  }),
  /** The images are uploaded first. Linking the same Matrix account again replaces its packs. */
  saveLink: defineEndpoint({
    method: 'post',
    path: '/emoticon-links',
    access: 'member',
    body: newEmoticonLinkSchema,
    response: z.object({ link: emoticonLinkSchema }),
  }),
  /** Only the app connects to the source, so only the app can report that linking it again failed. */
  markLinkFailed: defineEndpoint({
    method: 'post',
    path: '/emoticon-links/:id/failure',
    access: 'member',
    params: idParamsSchema,
    response: emptySchema,
  }),
  revokeLink: defineEndpoint({
    method: 'delete',
    path: '/emoticon-links/:id',
    access: 'member',
    params: idParamsSchema,
    response: emptySchema,
  }),
};
