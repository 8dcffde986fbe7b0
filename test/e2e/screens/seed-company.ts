import { createMentionToken } from '@/contract/mentions';
import { todoEndpoints } from '@/contract/todos';
import { addMember, createAdmin } from '../../support/accounts';
import { sendClockAction } from '../../support/attendance';
import { connectChatMember } from '../../support/chat';
import { createApiKeyClient } from '../../support/open-api';
import { createDepartment, createSystemLink, updateMember } from '../../support/organization';
import { createPost } from '../../support/search';
import type { ServerAddress } from '../../support/server-environment';

/** Greek, so that any English on a screen comes from the app. It is one long word, to test wrapping. */
export const LONG_TEXT = 'Παπακωνσταντίνου'.repeat(3);

/** Returns the admin of a company with content for each feature, and the ids that dynamic routes take. */
export async function seedCompany(server: ServerAddress) {
  const admin = await createAdmin(server, { name: LONG_TEXT, workspaceName: LONG_TEXT });
  const colleague = await connectChatMember(await addMember(admin, LONG_TEXT));
  const department = await createDepartment(admin, LONG_TEXT);
  await updateMember(admin, colleague.id, { departmentId: department.id, title: LONG_TEXT });

  const room = await colleague.createRoom('channel', [admin], { name: LONG_TEXT, isPublic: true });
  const parent = await colleague.sendMessage(room.id, LONG_TEXT);
  await colleague.sendMessage(room.id, `${createMentionToken(admin.id)} ${LONG_TEXT}`, {
    parentId: parent.id,
  });

  const post = await createPost(admin, { title: LONG_TEXT, body: LONG_TEXT });
  await admin.callEndpoint(todoEndpoints.createTodo, { body: { title: LONG_TEXT } });
  await sendClockAction(admin, 'in');
  await createSystemLink(admin, LONG_TEXT);
  await createApiKeyClient(admin, undefined, LONG_TEXT);

  return { admin, params: { roomId: room.id, postId: post.id, memberId: colleague.id, id: colleague.id } };
}
