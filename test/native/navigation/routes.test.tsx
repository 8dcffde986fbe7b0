import { randomUUID } from 'node:crypto';
import { act, screen } from 'expo-router/testing-library';
import { departmentEndpoints } from '@/contract/departments';
import { memberEndpoints } from '@/contract/members';
import { PLAN_LIMITS } from '@/contract/plans';
import { type Post, postEndpoints } from '@/contract/posts';
import { syncEvent } from '@/contract/sync';
import { type Workspace, workspaceEndpoints } from '@/contract/workspaces';
import { i18n } from '@/lib/i18n';
import { createFakeSocket } from '../../fakes/fake-socket';
import { buildScreenPath, listRoutePatterns } from '../../support/screen-paths';
import { BOB, createMessage, createSyncResponse, ROOM_ID } from '../conversation/room-fixtures';
import { createMember, renderApp, stubEndpoint, WORKSPACE_ID } from '../support';

// Jest computes no layout, so a virtualised list would render no rows.
jest.mock('@legendapp/list/react-native', () => ({
  LegendList: jest.requireActual('react-native').FlatList,
}));

const ADMIN = createMember({ role: 'admin' });
const WORKSPACE: Workspace = {
  ...PLAN_LIMITS.free,
  id: WORKSPACE_ID,
  name: 'Acme',
  plan: 'free',
  defaultLanguage: 'en',
  timeZone: 'Asia/Seoul',
};
const POST: Post = {
  id: randomUUID(),
  ordinal: 1,
  workspaceId: WORKSPACE_ID,
  authorId: ADMIN.id,
  title: 'Office move',
  body: '## When\n\n- **Monday**',
  fileIds: [],
  files: [],
  pinned: false,
  commentCount: 0,
  createdAt: '2027-01-04T00:00:00.000Z',
  updatedAt: '2027-01-04T00:00:00.000Z',
};
const PARAMS = { roomId: ROOM_ID, postId: POST.id, memberId: BOB.id, id: BOB.id };

/** A screen whose endpoint has no stub renders its loading or error state. */
function createStubbedServices() {
  stubEndpoint(memberEndpoints.listMembers, () => ({ members: [ADMIN, BOB] }));
  stubEndpoint(departmentEndpoints.listDepartments, () => ({ departments: [] }));
  stubEndpoint(workspaceEndpoints.getWorkspace, () => ({ workspace: WORKSPACE }));
  stubEndpoint(postEndpoints.listPosts, () => ({ posts: [POST], nextCursor: null }));
  stubEndpoint(postEndpoints.getPost, () => ({ post: POST }));
  const socket = createFakeSocket();
  socket.stubEvent(syncEvent, () => createSyncResponse({}, [createMessage(1, 'Lunch?')]));
  return { createSocket: () => socket };
}

async function expectRenderedScreen() {
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(screen.queryByText(i18n.t('navigation.crashTitle'))).toBeNull();
  expect(screen.getAllByRole('heading')).not.toHaveLength(0);
}

test.each(listRoutePatterns('signed-in'))('%s renders for an admin', async (pattern) => {
  await renderApp(buildScreenPath(pattern, PARAMS), { member: ADMIN, services: createStubbedServices() });

  await expectRenderedScreen();
});

test.each(listRoutePatterns('signed-out'))('%s renders without a session', async (pattern) => {
  await renderApp(pattern, { member: null });

  await expectRenderedScreen();
});
