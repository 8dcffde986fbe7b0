import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import { remove } from 'es-toolkit';
import { workspaceEndpoints } from '@/contract/workspaces';
import { runMaintenanceQuery } from '@/dev/server/local-database';
import { expect, test } from '../../e2e/support';
import type { ProductionServer } from '../../e2e/support/production-server';
import { refreshAccount, signInMember } from '../../support/accounts';
import { connectChatMember, createChatGroup } from '../../support/chat';
import { downloadFile, uploadFile } from '../../support/files';
import { updateMember } from '../../support/organization';
import { readDeploymentBlock } from '../support/deployment-page';

function runDocumentedCommands(server: ProductionServer, title: 'backup' | 'restore') {
  const options = { cwd: test.info().outputPath(), env: { ...process.env, ...server.settings } };
  return promisify(execFile)('sh', ['-ec', readDeploymentBlock(title)], options);
}

/** Erases the database and the files, and restores the backup. */
async function restoreBackup(server: ProductionServer) {
  await server.stopServer();
  await Promise.all([server.database.dropDatabase(), rm(server.filesDirectory, { recursive: true })]);
  await runMaintenanceQuery(`create database ${server.database.name} template template0 encoding 'UTF8'`);
  await runDocumentedCommands(server, 'restore');
  await server.startServer();
}

test('a restore brings back messages and files', async ({ server }) => {
  const { alice, bob, room } = await createChatGroup(server);
  const file = await uploadFile(alice, { content: 'Quarterly report' });
  const message = await alice.sendMessage(room.id, 'Attached', { fileId: file.id });
  await runDocumentedCommands(server, 'backup');
  await restoreBackup(server);

  const reader = await connectChatMember(await refreshAccount(bob));
  expect(await reader.listMessages(room.id)).toEqual([message]);
  expect(String((await downloadFile(reader, file.id)).data)).toBe('Quarterly report');
});

test('a refresh token issued after the backup stays valid', async ({ server, admin }) => {
  await runDocumentedCommands(server, 'backup');
  const rotatedAdmin = await refreshAccount(await refreshAccount(admin));
  await restoreBackup(server);
  expect((await refreshAccount(rotatedAdmin)).id).toBe(admin.id);
});

test('a session opened after the backup has expired', async ({ server, admin }) => {
  await runDocumentedCommands(server, 'backup');
  const newSession = await signInMember(server, admin.member);
  await restoreBackup(server);
  await expect(refreshAccount(newSession)).rejects.toMatchObject({ code: 'unauthorized' });
});

test('an open app resyncs although the restored revisions have passed its cursors', async ({
  server,
  openPage,
  pageErrors,
}) => {
  const { alice, bob, room } = await createChatGroup(server);
  await alice.sendMessage(room.id, 'Before the backup');
  const page = await openPage(bob, `/chats/${room.id}`);
  await runDocumentedCommands(server, 'backup');

  await alice.sendMessage(room.id, 'Lost message');
  await updateMember(alice, alice.id, { name: 'Lost name' });
  await alice.callEndpoint(workspaceEndpoints.updateWorkspace, { body: { name: 'Lost workspace' } });
  for (const text of ['Lost message', 'Lost name', 'Lost workspace']) {
    await page.waitForFunction((expected) => JSON.stringify(localStorage).includes(expected), text);
  }

  await page.context().setOffline(true);
  await restoreBackup(server);
  const restoredAlice = await connectChatMember(await refreshAccount(alice));
  for (const number of [1, 2, 3]) {
    await restoredAlice.sendMessage(room.id, `After the restore ${number}`);
    await updateMember(restoredAlice, bob.id, { title: `Title ${number}` });
  }
  await page.context().setOffline(false);

  await expect(page.getByText('After the restore 1')).toBeVisible();
  await expect(page.getByText('Alice Park', { exact: true }).first()).toBeVisible();
  await expect(page.getByText('Lost')).toHaveCount(0);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Lost');
  // Chromium logs the requests that failed during the outage, and the one with the refused token.
  remove(pageErrors, (error) => /Failed to load resource|WebSocket/.test(error));
});
