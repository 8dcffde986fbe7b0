import { POSTS_TOPIC } from '@/contract/posts';

export const postKeys = {
  feed: [POSTS_TOPIC, 'feed'] as const,
  getDetail: (postId: string) => [POSTS_TOPIC, 'detail', postId] as const,
  getComments: (postId: string) => [POSTS_TOPIC, 'comments', postId] as const,
};
