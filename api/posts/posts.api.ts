import { callEndpoint } from '@/api/http';
import type { WithClientId } from '@/contract/fields';
import {
  type CommentPage,
  type Post,
  type PostComment,
  type PostContent,
  postEndpoints,
  type PostPage,
} from '@/contract/posts';

export function listPosts(before?: number): Promise<PostPage> {
  return callEndpoint(postEndpoints.listPosts, { query: { before } });
}

export async function getPost(id: string): Promise<Post> {
  return (await callEndpoint(postEndpoints.getPost, { params: { id } })).post;
}

/** Edits the post with `id`, or creates one without it. */
export async function savePost({ id, ...body }: PostContent & { id?: string }): Promise<void> {
  if (id) await callEndpoint(postEndpoints.editPost, { params: { id }, body });
  else await callEndpoint(postEndpoints.createPost, { body });
}

export async function pinPost({ id, pinned }: Pick<Post, 'id' | 'pinned'>): Promise<void> {
  await callEndpoint(postEndpoints.pinPost, { params: { id }, body: { pinned } });
}

export async function deletePost(id: string): Promise<void> {
  await callEndpoint(postEndpoints.deletePost, { params: { id } });
}

export function listComments(postId: string, before?: number): Promise<CommentPage> {
  return callEndpoint(postEndpoints.listComments, { params: { id: postId }, query: { before } });
}

export async function createComment({
  postId,
  ...body
}: WithClientId<Pick<PostComment, 'postId' | 'body'>>): Promise<void> {
  await callEndpoint(postEndpoints.createComment, { params: { id: postId }, body });
}

export async function deleteComment({ postId, id }: PostComment): Promise<void> {
  await callEndpoint(postEndpoints.deleteComment, { params: { id: postId, commentId: id } });
}
