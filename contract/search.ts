import * as z from '@/tree-shaken/zod';
import { defineEndpoint } from './endpoint';
import { counterParamSchema, createTextSchema, idSchema, instantSchema } from './fields';
import { fileSummarySchema } from './files';
import { memberSchema } from './members';
import { messageSchema } from './messages';
import { postSchema } from './posts';

export const SEARCH_QUERY_MAX_LENGTH = 300;
export const SEARCH_PAGE_SIZE = 20;
export const MAX_SEARCH_OFFSET = 2000;

export const SEARCH_GROUPS = ['members', 'departments', 'messages', 'files', 'posts'] as const;
export type SearchGroup = (typeof SEARCH_GROUPS)[number];

/** Text with the UTF-16 ranges that matched the query. `end` is exclusive. */
const highlightSchema = z.object({
  text: z.string(),
  ranges: z.array(z.object({ start: z.number(), end: z.number() })),
});
export type Highlight = z.infer<typeof highlightSchema>;
export type TextRange = Highlight['ranges'][number];

/** A message or post that holds a file and that the caller can read. */
export const fileSourceSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('message'), id: idSchema, roomId: idSchema }),
  z.object({ type: z.literal('post'), id: idSchema }),
]);
export type FileSource = z.infer<typeof fileSourceSchema>;

const searchFiltersSchema = z
  .object({ roomId: idSchema, senderId: idSchema, from: instantSchema, to: instantSchema })
  .partial();
export type SearchFilters = z.infer<typeof searchFiltersSchema>;

const searchRequestSchema = searchFiltersSchema.extend({
  q: createTextSchema(SEARCH_QUERY_MAX_LENGTH),
  /** Searches only this group. With `offset`, it pages on. */
  group: z.enum(SEARCH_GROUPS).optional(),
  offset: counterParamSchema.max(MAX_SEARCH_OFFSET).default(0),
});
export type SearchRequest = z.infer<typeof searchRequestSchema>;

const searchResultsSchema = z.object({
  members: z.array(memberSchema.extend({ heading: highlightSchema })),
  departments: z.array(
    z.object({ id: idSchema, parentId: idSchema.nullable(), name: z.string(), heading: highlightSchema }),
  ),
  messages: z.array(messageSchema.extend({ snippet: highlightSchema })),
  files: z.array(
    fileSummarySchema.extend({
      ownerId: idSchema,
      createdAt: instantSchema,
      /** `null` for the caller's own file that nothing they can read holds. */
      source: fileSourceSchema.nullable(),
      heading: highlightSchema,
      snippet: highlightSchema,
    }),
  ),
  posts: z.array(
    postSchema
      .pick({ id: true, authorId: true, title: true, createdAt: true })
      .extend({ heading: highlightSchema, snippet: highlightSchema }),
  ),
  groupsWithMore: z.array(z.enum(SEARCH_GROUPS)),
});
export type SearchResults = z.infer<typeof searchResultsSchema>;

export const searchEndpoints = {
  searchWorkspace: defineEndpoint({
    method: 'get',
    path: '/search',
    access: 'member',
    query: searchRequestSchema,
    response: searchResultsSchema,
  }),
};
