import { expect } from '../e2e/support';
import { expectDecodingStreams, pressButton } from '../e2e/support/calls';
import { namespaceTest as test } from './support/namespace-test';

test('a peer-to-peer call recovers from a change of network address', async ({ startMeeting, namespace }) => {
  const { pages } = await startMeeting(['Bob Tanaka']);

  namespace.removeAddress();
  await expectDecodingStreams(pages[0], { audio: 0, video: 0 });
  namespace.assignAddress();

  await Promise.all(pages.map((page) => expectDecodingStreams(page, { audio: 1, video: 1 })));
});

test('a peer-to-peer call survives a server crash and restart', async ({ startMeeting, server }) => {
  const [alice, bob] = (await startMeeting(['Bob Tanaka'])).pages;

  await server.stopServer();
  await expect(alice.getByText('Reconnecting…')).toBeVisible();
  await pressButton(alice, 'Mute');
  await server.startServer();

  await expect(bob.getByRole('group', { name: 'Alice Park' }).getByLabel('Muted')).toBeVisible();
  await expectDecodingStreams(alice, { audio: 1, video: 1 });
});
