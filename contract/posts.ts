import * as z from '@/tree-shaken/zod';
import { defineEndpoint } from './endpoint';
import {
  clientIdShape,
  counterParamSchema,
  counterSchema,
  createLineSchema,
  createTextSchema,
  emptySchema,
  idParamsSchema,
  idSchema,
  instantSchema,
} from './fields';
import { fileSummarySchema } from './files';

export const POSTS_TOPIC = 'posts';
export const POST_TITLE_MAX_LENGTH = 120;
export const POST_BODY_MAX_LENGTH = 30_000;
export const COMMENT_MAX_LENGTH = 5000;
export const MAX_FILES_PER_POST = 20;
export const MAX_PINNED_POSTS = 20;
export const POST_PAGE_SIZE = 20;
export const COMMENT_PAGE_SIZE = 50;

export const postSchema = z.object({
  id: idSchema,
  /** Creation order, and the paging cursor. */
  ordinal: counterSchema,
  workspaceId: idSchema,
  authorId: idSchema,
  title: z.string(),
  /** Markdown. */
  body: z.string(),
  fileIds: z.array(idSchema),
  /** An id in `fileIds` without an entry here is a removed file. */
  files: z.array(fileSummarySchema),
  pinned: z.boolean(),
  commentCount: counterSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Post = z.infer<typeof postSchema>;

export const commentSchema = z.object({
  id: idSchema,
  ordinal: counterSchema,
  postId: idSchema,
  authorId: idSchema,
  body: z.string(),
  createdAt: instantSchema,
});
export type PostComment = z.infer<typeof commentSchema>;

export const postContentSchema = z.object({
  title: createLineSchema(POST_TITLE_MAX_LENGTH).min(1),
  body: createTextSchema(POST_BODY_MAX_LENGTH),
  fileIds: z.array(idSchema).max(MAX_FILES_PER_POST).default([]),
});
export type PostContent = z.infer<typeof postContentSchema>;

export const newCommentSchema = z.object({ body: createTextSchema(COMMENT_MAX_LENGTH).trim().min(1) });

const postPageSchema = z.object({ posts: z.array(postSchema), nextCursor: counterSchema.nullable() });
export type PostPage = z.infer<typeof postPageSchema>;

const commentPageSchema = z.object({
  comments: z.array(commentSchema),
  nextCursor: counterSchema.nullable(),
});
export type CommentPage = z.infer<typeof commentPageSchema>;

const cursorQuerySchema = z.object({ before: counterParamSchema.optional() });
const postResponseSchema = z.object({ post: postSchema });

export const postEndpoints = {
  /** Newest first. The first page starts with every pinned post. */
  listPosts: defineEndpoint({
    method: 'get',
    path: '/posts',
    access: 'member',
    query: cursorQuerySchema,
    response: postPageSchema,
  }),
  getPost: defineEndpoint({
    method: 'get',
    path: '/posts/:id',
    access: 'member',
    params: idParamsSchema,
    response: postResponseSchema,
  }),
  createPost: defineEndpoint({
    method: 'post',
    path: '/posts',
    access: 'member',
    body: postContentSchema.extend(clientIdShape),
    response: postResponseSchema,
  }),
  /** For the author only. */
  editPost: defineEndpoint({
    method: 'put',
    path: '/posts/:id',
    access: 'member',
    params: idParamsSchema,
    body: postContentSchema,
    response: postResponseSchema,
  }),
  pinPost: defineEndpoint({
    method: 'put',
    path: '/posts/:id/pin',
    access: 'admin',
    params: idParamsSchema,
    body: z.object({ pinned: z.boolean() }),
    response: postResponseSchema,
  }),
  /** For the author and admins. */
  deletePost: defineEndpoint({
    method: 'delete',
    path: '/posts/:id',
    access: 'member',
    params: idParamsSchema,
    response: emptySchema,
  }),
  /** Newest first. */
  listComments: defineEndpoint({
    method: 'get',
    path: '/posts/:id/comments',
    access: 'member',
    params: idParamsSchema,
    query: cursorQuerySchema,
    response: commentPageSchema,
  }),
  createComment: defineEndpoint({
    method: 'post',
    path: '/posts/:id/comments',
    access: 'member',
    params: idParamsSchema,
    body: newCommentSchema.extend(clientIdShape),
    response: z.object({ comment: commentSchema }),
  }),
  /** For the comment's author and admins. */
  deleteComment: defineEndpoint({
    method: 'delete',
    path: '/posts/:id/comments/:commentId',
    access: 'member',
    params: idParamsSchema.extend({ commentId: idSchema }),
    response: emptySchema,
  }),
};
