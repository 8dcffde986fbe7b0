import { inviteMember } from '../support/accounts';
import { connectChatMember } from '../support/chat';
import { uploadFile } from '../support/files';
import { createDepartment } from '../support/organization';
import { createPost } from '../support/search';
import { expect, PC_WIDTH, PHONE_WIDTH, test } from './support';

/** Creates one match for "harbor" in each group and returns the address of each group's source. */
async function seedMatches(admin) {
  const alice = await connectChatMember(admin);
  const room = await alice.createRoom('channel', [], { name: 'logistics' });
  const message = await alice.sendMessage(room.id, 'The harbor opens at six');
  const { id: fileId } = await uploadFile(admin, { name: 'harbor fees.xlsx' });
  const fileMessage = await alice.sendMessage(room.id, '', { fileId });
  return {
    Members: `/members/${(await inviteMember(admin, 'Hana Harbor')).id}`,
    Departments: `/org?department=${(await createDepartment(admin, 'Harbor team')).id}`,
    Messages: `/chats/${room.id}?message=${message.id}`,
    Files: `/chats/${room.id}?message=${fileMessage.id}`,
    Posts: `/workboard/${(await createPost(admin, { title: 'Harbor visit' })).id}`,
  };
}

for (const width of [PHONE_WIDTH, PC_WIDTH]) {
  test(`acceptance check 11: grouped results each open their source at ${width} px`, async ({
    admin,
    openPage,
  }) => {
    const pathByGroup = await seedMatches(admin);
    const page = await openPage(admin, '/search', { width });
    await page.getByRole('searchbox').fill('harbor');
    for (const [group, expectedPath] of Object.entries(pathByGroup)) {
      await page.getByRole('group', { name: group }).getByRole('link').click();
      await expect(page).toHaveURL(`/app${expectedPath}`);
      await page.goBack();
    }
  });
}

test('Ctrl-K and Enter jump to a room by name', async ({ admin, openPage }) => {
  const room = await (await connectChatMember(admin)).createRoom('channel', [], { name: 'logistics' });
  const page = await openPage(admin, '/chats');
  await expect(page.getByText('logistics').first()).toBeVisible();
  await page.keyboard.press('Control+k');
  await page.getByRole('searchbox').fill('logis');
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(`/app/chats/${room.id}`);
});

test('search is disabled offline', async ({ admin, openPage }) => {
  const page = await openPage(admin, '/search?q=alice');
  await expect(page.getByRole('group', { name: 'Members' })).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText('Search needs a connection')).toBeVisible();
});
