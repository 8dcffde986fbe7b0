import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { assistantEndpoints } from '@/contract/assistant';
import { auditEndpoints } from '@/contract/audit';
import { COMMENT_PAGE_SIZE, postEndpoints, POSTS_TOPIC } from '@/contract/posts';
import { changedEvent } from '@/contract/realtime';
import { postComments, posts } from '@/server/src/modules/posts/posts.tables';
import { createAdmin } from '@/test/support/accounts';
import { createChatGroup } from '@/test/support/chat';
import { downloadFile, uploadFile } from '@/test/support/files';
import { askQuestion, createPost, searchWorkspace } from '@/test/support/search';
import { setUpTestServer } from '@/test/support/test-server';

const server = setUpTestServer();

const listPosts = (account, before) => account.callEndpoint(postEndpoints.listPosts, { query: { before } });
const pinPost = (account, id) =>
  account.callEndpoint(postEndpoints.pinPost, { params: { id }, body: { pinned: true } });
const deletePost = (account, id) => account.callEndpoint(postEndpoints.deletePost, { params: { id } });
const createComment = (account, id) =>
  account.callEndpoint(postEndpoints.createComment, { params: { id }, body: { body: 'Thanks' } });
const deleteComment = (account, { postId, id }) =>
  account.callEndpoint(postEndpoints.deleteComment, { params: { id: postId, commentId: id } });

describe('the feed', () => {
  test('pages through every post once: pinned first, then newest first', async () => {
    const admin = await createAdmin(server);
    const postIds = [];
    for (let index = 0; index < 25; index++) postIds.push((await createPost(admin)).id);
    const [oldestId, ...otherIds] = postIds;
    await pinPost(admin, oldestId);
    const firstPage = await listPosts(admin);
    const secondPage = await listPosts(admin, firstPage.nextCursor);
    expect([...firstPage.posts, ...secondPage.posts].map(({ id }) => id)).toEqual([
      oldestId,
      ...otherIds.reverse(),
    ]);
  });

  test('a new post notifies connected members', async () => {
    const { alice, bob } = await createChatGroup(server);
    await createPost(alice);
    await expect.poll(() => bob.listPayloads(changedEvent)).toContainEqual({ topic: POSTS_TOPIC });
  });

  test('another workspace cannot read a post', async () => {
    const { id } = await createPost(await createAdmin(server));
    const request = (await createAdmin(server)).callEndpoint(postEndpoints.getPost, { params: { id } });
    await expect(request).rejects.toMatchObject({ status: 404 });
  });
});

describe('permissions', () => {
  test('an admin cannot edit the post of another member', async () => {
    const { alice, bob } = await createChatGroup(server);
    const { id } = await createPost(bob);
    const request = alice.callEndpoint(postEndpoints.editPost, {
      params: { id },
      body: { title: 'X', body: '' },
    });
    await expect(request).rejects.toMatchObject({ status: 403 });
  });

  test('a member cannot delete the post of another member', async () => {
    const { bob, carol } = await createChatGroup(server);
    await expect(deletePost(carol, (await createPost(bob)).id)).rejects.toMatchObject({ status: 403 });
  });

  test('a member cannot pin', async () => {
    const { bob } = await createChatGroup(server);
    await expect(pinPost(bob, (await createPost(bob)).id)).rejects.toMatchObject({ status: 403 });
  });

  test('a removal by an admin is audited', async () => {
    const { alice, bob } = await createChatGroup(server);
    await deletePost(alice, (await createPost(bob, { title: 'Spam' })).id);
    const { entries } = await alice.callEndpoint(auditEndpoints.listAuditEntries);
    expect(entries[0]).toMatchObject({ action: 'post_removed', values: { title: 'Spam' } });
  });
});

describe('attachments', () => {
  test('the workspace can read an attachment only while its post exists', async () => {
    const { bob, carol } = await createChatGroup(server);
    const file = await uploadFile(bob);
    const post = await createPost(bob, { fileIds: [file.id] });
    expect((await downloadFile(carol, file.id)).status).toBe(200);
    await deletePost(bob, post.id);
    expect((await downloadFile(carol, file.id)).status).toBe(404);
  });

  test('the private file of another member cannot be attached', async () => {
    const { bob, carol } = await createChatGroup(server);
    const fileIds = [(await uploadFile(bob)).id];
    await expect(createPost(carol, { fileIds })).rejects.toMatchObject({ code: 'file_unavailable' });
  });
});

describe('comments', () => {
  test('the comment count follows additions and deletions', async () => {
    const { alice, bob } = await createChatGroup(server);
    const { id } = await createPost(alice);
    const [{ comment }] = await Promise.all([bob, bob, alice].map((account) => createComment(account, id)));
    await deleteComment(bob, comment);
    expect((await listPosts(alice)).posts).toMatchObject([{ commentCount: 2 }]);
  });

  test('a member cannot delete the comment of another member', async () => {
    const { bob, carol } = await createChatGroup(server);
    const { comment } = await createComment(bob, (await createPost(bob)).id);
    await expect(deleteComment(carol, comment)).rejects.toMatchObject({ status: 403 });
  });
});

describe('a deleted post', () => {
  async function createDeletedPost() {
    const admin = await createAdmin(server);
    const { id } = await createPost(admin, { title: 'Parking rules' });
    await pinPost(admin, id);
    await deletePost(admin, id);
    return { admin, id };
  }

  test('keeps its row', async () => {
    const { id } = await createDeletedPost();
    const rows = await server.getContext().db.select().from(posts).where(eq(posts.id, id));
    expect(rows).toMatchObject([{ title: 'Parking rules', deletedAt: expect.any(String) }]);
  });

  test('leaves the feed', async () => {
    const { admin } = await createDeletedPost();
    expect((await listPosts(admin)).posts).toEqual([]);
  });

  test.each(['getPost', 'editPost', 'listComments', 'createComment'])('answers %s with 404', async (name) => {
    const { admin, id } = await createDeletedPost();
    const request = admin.callEndpoint(postEndpoints[name], {
      params: { id },
      body: { title: 'X', body: 'X' },
    });
    await expect(request).rejects.toMatchObject({ status: 404 });
  });

  test('is not found by search', async () => {
    const { admin } = await createDeletedPost();
    expect((await searchWorkspace(admin, 'parking')).posts).toEqual([]);
  });

  test('is withdrawn from stored assistant answers', async () => {
    const admin = await createAdmin(server);
    const { id } = await createPost(admin, { title: 'Parking rules', body: 'Parking is on level B2.' });
    expect((await askQuestion(admin, 'parking rules')).answer).toContain('B2');

    await deletePost(admin, id);

    const history = await admin.callEndpoint(assistantEndpoints.listTurns, { query: {} });
    expect(JSON.stringify(history)).not.toContain('level B2');
  });
});

test('a last page of comments that is exactly full has no next cursor', async () => {
  const admin = await createAdmin(server);
  const { id } = await createPost(admin);
  for (let index = 0; index < COMMENT_PAGE_SIZE; index++) await createComment(admin, id);

  const page = await admin.callEndpoint(postEndpoints.listComments, { params: { id }, query: {} });

  expect(page).toMatchObject({ comments: { length: COMMENT_PAGE_SIZE }, nextCursor: null });
});

describe('a deleted comment', () => {
  async function createDeletedComment() {
    const admin = await createAdmin(server);
    const { comment } = await createComment(admin, (await createPost(admin)).id);
    await deleteComment(admin, comment);
    return { admin, comment };
  }

  test('keeps its row', async () => {
    const { comment } = await createDeletedComment();
    expect(await server.getContext().db.$count(postComments, eq(postComments.id, comment.id))).toBe(1);
  });

  test('leaves the list', async () => {
    const { admin, comment } = await createDeletedComment();
    const page = await admin.callEndpoint(postEndpoints.listComments, {
      params: { id: comment.postId },
      query: {},
    });
    expect(page.comments).toEqual([]);
  });
});
