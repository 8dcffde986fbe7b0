import type { PostComment } from '@/contract/posts';
import { defineDomainEvent } from '../../events/domain-events';
import type { PostRow } from './posts.tables';

export const postPinnedEvent = defineDomainEvent<{ post: PostRow; adminId: string }>('post.pinned');

export const commentCreatedEvent = defineDomainEvent<{ post: PostRow; comment: PostComment }>(
  'comment.created',
);
