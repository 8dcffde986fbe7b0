import {
  useInfiniteQuery,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { hasErrorCode } from '@/api/http/api-error';
import {
  createComment,
  deleteComment,
  deletePost,
  getPost,
  listComments,
  listPosts,
  pinPost,
  savePost,
} from '@/api/posts/posts.api';
import { type Post, type PostComment, type PostContent, POSTS_TOPIC } from '@/contract/posts';
import { useIdempotentCreation } from '@/lib/hooks/useIdempotentCreation';
import { createPagedList, type PagedList } from '../paged-list';
import { useTopicMutation } from '../useTopicMutation';
import { postKeys } from './keys';

/** A failed refetch keeps the cached data, so a deleted post must resolve to a value that replaces it. */
async function findPost(postId: string): Promise<Post | null> {
  try {
    return await getPost(postId);
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return null;
    throw error;
  }
}

export function usePosts(): PagedList<Post> {
  const query = useInfiniteQuery({
    queryKey: postKeys.feed,
    queryFn: ({ pageParam }) => listPosts(pageParam),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.posts),
  });
  return createPagedList(query);
}

/** `data` is `null` for a deleted post. */
export function usePost(postId: string): UseQueryResult<Post | null> {
  return useQuery({ queryKey: postKeys.getDetail(postId), queryFn: () => findPost(postId) });
}

/** Oldest first. `loadMore` prepends earlier comments. */
export function useComments(postId: string): PagedList<PostComment> {
  const query = useInfiniteQuery({
    queryKey: postKeys.getComments(postId),
    queryFn: ({ pageParam }) => listComments(postId, pageParam),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.comments).reverse(),
  });
  return createPagedList(query);
}

export function useSavePost(): UseMutationResult<void, Error, PostContent & { id?: string }> {
  return useTopicMutation(POSTS_TOPIC, useIdempotentCreation(savePost));
}

export function usePinPost(): UseMutationResult<void, Error, Pick<Post, 'id' | 'pinned'>> {
  return useTopicMutation(POSTS_TOPIC, pinPost);
}

export function useDeletePost(): UseMutationResult<void, Error, string> {
  return useTopicMutation(POSTS_TOPIC, deletePost);
}

export function useCreateComment(): UseMutationResult<void, Error, Pick<PostComment, 'postId' | 'body'>> {
  return useTopicMutation(POSTS_TOPIC, useIdempotentCreation(createComment));
}

export function useDeleteComment(): UseMutationResult<void, Error, PostComment> {
  return useTopicMutation(POSTS_TOPIC, deleteComment);
}
