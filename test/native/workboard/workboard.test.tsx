import { randomUUID } from 'node:crypto';
import { screen, userEvent } from '@testing-library/react-native';
import { postEndpoints } from '@/contract/posts';
import { renderApp, stubEndpoint } from '../support';

const POST = {
  id: '00000000-0000-4000-8000-000000000010',
  authorId: '00000000-0000-4000-8000-000000000011',
  title: 'Office move',
  body: '',
  fileIds: [],
  files: [],
  pinned: false,
  commentCount: 0,
  createdAt: '2027-01-04T00:00:00.000Z',
  updatedAt: '2027-01-04T00:00:00.000Z',
};

async function renderFeed(posts) {
  stubEndpoint(postEndpoints.listPosts, () => ({ posts: [...posts], nextCursor: null }));
  await renderApp('/workboard');
}

test('a published post appears in the feed', async () => {
  const posts: object[] = [];
  stubEndpoint(postEndpoints.createPost, ({ body }) => {
    posts.push({ ...POST, ...body });
    return { post: posts[0] };
  });
  await renderFeed(posts);

  await userEvent.press(screen.getAllByRole('button', { name: 'New post' })[0]!);
  await userEvent.type(await screen.findByLabelText('Title'), 'Lunch');
  await userEvent.press(screen.getByRole('button', { name: 'Publish' }));

  expect(await screen.findByRole('heading', { name: 'Lunch' })).toBeOnTheScreen();
});

test('a Markdown link is rendered as a link', async () => {
  await renderFeed([{ ...POST, body: '- See **the** [floor plan](https://example.com)' }]);

  expect(await screen.findByRole('link', { name: 'floor plan' })).toBeOnTheScreen();
});

test("a member has no actions on another member's post", async () => {
  await renderFeed([POST]);

  await screen.findByRole('heading', { name: POST.title });

  expect(screen.queryByRole('button', { name: 'Post actions' })).toBeNull();
});

test("the edit route of another member's post redirects to the post", async () => {
  stubEndpoint(postEndpoints.getPost, () => ({ post: POST }));
  stubEndpoint(postEndpoints.listComments, () => ({ comments: [], nextCursor: null }));

  await renderApp(`/workboard/${POST.id}/edit`);
  await screen.findByRole('heading', { name: POST.title });

  expect(screen).toHavePathname(`/workboard/${POST.id}`);
});

test('a URL in a comment is rendered as a link', async () => {
  const { id: postId, authorId, createdAt } = POST;
  const comment = {
    id: randomUUID(),
    ordinal: 1,
    postId,
    authorId,
    createdAt,
    body: 'See https://example.com',
  };
  stubEndpoint(postEndpoints.getPost, () => ({ post: POST }));
  stubEndpoint(postEndpoints.listComments, () => ({ comments: [comment], nextCursor: null }));

  await renderApp(`/workboard/${postId}`);

  expect(await screen.findByRole('link', { name: 'https://example.com' })).toBeOnTheScreen();
});

test('a comment that fails to save stays in its field', async () => {
  stubEndpoint(postEndpoints.getPost, () => ({ post: POST }));
  stubEndpoint(postEndpoints.listComments, () => ({ comments: [], nextCursor: null }));
  const createComment = stubEndpoint(postEndpoints.createComment, () => ({ error: { code: 'forbidden' } }));
  await renderApp(`/workboard/${POST.id}`);

  await userEvent.type(await screen.findByLabelText('Write a comment'), 'When?');
  await userEvent.press(screen.getByRole('button', { name: 'Send comment' }));
  await screen.findByRole('button', { name: 'Send comment', disabled: false });

  expect(createComment).toHaveBeenCalledTimes(1);
  expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('When?');
});
