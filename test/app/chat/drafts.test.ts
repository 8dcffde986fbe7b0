import { expect, test } from 'vitest';
import { getTimelineKey } from '@/services/sync';
import { ROOM_ID } from '../../support/chat-fixtures';
import { setUpFakeTimers, startFakeChat } from '../../support/fake-chat-services';

setUpFakeTimers();

const room = { roomId: ROOM_ID };
const thread = { roomId: ROOM_ID, parentId: 'parent' };

test('a room and its thread keep separate drafts across a restart', async () => {
  const { drafts, deviceStorage } = await startFakeChat();
  drafts.saveDraft(room, 'for the room');
  drafts.saveDraft(thread, 'for the thread');

  const reopenedApp = await startFakeChat({ deviceStorage });
  expect(reopenedApp.drafts.store.getState().textByTimelineKey).toEqual({
    [getTimelineKey(room)]: 'for the room',
    [getTimelineKey(thread)]: 'for the thread',
  });
});

test('a cleared draft does not return after a restart', async () => {
  const { drafts, deviceStorage } = await startFakeChat();
  drafts.saveDraft(room, 'sent');
  drafts.saveDraft(room, '');

  const reopenedApp = await startFakeChat({ deviceStorage });
  expect(reopenedApp.drafts.store.getState().textByTimelineKey).toEqual({});
});
