import { postEndpoints } from '@/contract/posts';
import { defineRoute, type Route } from '../../http/route';
import { createComment, deleteComment, listComments } from './comments.service';
import { createPost, deletePost, editPost, getPost, listPosts, pinPost } from './posts.service';

export const postRoutes: Route[] = [
  defineRoute(postEndpoints.listPosts, ({ context, actor, query }) =>
    listPosts(context.db, actor.workspaceId, query.before),
  ),
  defineRoute(postEndpoints.getPost, async ({ context, actor, params }) => ({
    post: await getPost(context.db, actor, params.id),
  })),
  defineRoute(postEndpoints.createPost, async ({ context, actor, body }) => ({
    post: await createPost(context, actor, body),
  })),
  defineRoute(postEndpoints.editPost, async ({ context, actor, params, body }) => ({
    post: await editPost(context, actor, params.id, body),
  })),
  defineRoute(postEndpoints.pinPost, async ({ context, actor, params, body }) => ({
    post: await pinPost(context, actor, params.id, body.pinned),
  })),
  defineRoute(postEndpoints.deletePost, async ({ context, actor, params }) => {
    await deletePost(context, actor, params.id);
    return {};
  }),
  defineRoute(postEndpoints.listComments, ({ context, actor, params, query }) =>
    listComments(context.db, actor, params.id, query.before),
  ),
  defineRoute(postEndpoints.createComment, async ({ context, actor, params, body }) => ({
    comment: await createComment(context, actor, params.id, body.body, body.clientId),
  })),
  defineRoute(postEndpoints.deleteComment, async ({ context, actor, params }) => {
    await deleteComment(context, actor, params.id, params.commentId);
    return {};
  }),
];
