import { delay, range } from 'es-toolkit';
import { expect } from 'vitest';
import type { TestAccount } from '@/test/support/accounts';
import {
  type ChatDevice,
  fetchFreshState,
  getRoomState,
  getVisibleState,
  loadMissingHistory,
  startChatDevice,
} from '@/test/support/chat-device';

const SEND_INTERVAL_MS = 50;
const MAX_PENDING_COUNT = 3;

function listEntries({ outbox }: ChatDevice) {
  return outbox.store.getState().entries;
}

/** As a member does with the Retry button, after an outage that failed all three attempts. */
async function retryFailedEntries(device: ChatDevice) {
  for (const { clientId, status } of listEntries(device)) {
    if (status === 'failed') await device.outbox.retryEntry(clientId);
  }
}

/** Starts the app's real chat services for each account, and sends from all of them until `finishSends`. */
export async function startConcurrentSends(roomId: string, accounts: TestAccount[]) {
  const devices = await Promise.all(accounts.map((account) => startChatDevice(account)));
  const sentBodies: string[] = [];
  let isSending = true;

  async function sendMessage(device: ChatDevice) {
    const body = `Message ${sentBodies.length}`;
    sentBodies.push(body);
    await device.outbox.enqueueMessage({ roomId, body });
  }

  const senders = devices.map(async (device) => {
    while (isSending || listEntries(device).length > 0) {
      if (isSending && listEntries(device).length < MAX_PENDING_COUNT) await sendMessage(device);
      await retryFailedEntries(device);
      await delay(SEND_INTERVAL_MS);
    }
  });

  async function waitForMoreSends() {
    const expectedCount = sentBodies.length + 30;
    await expect.poll(() => sentBodies.length).toBeGreaterThan(expectedCount);
  }

  await waitForMoreSends();
  return {
    async waitForFailedAttempts() {
      const hasFailedAttempt = (device: ChatDevice) =>
        listEntries(device).some(({ attemptCount }) => attemptCount > 0);
      await expect.poll(() => devices.every(hasFailedAttempt)).toBe(true);
    },
    async finishSends() {
      await waitForMoreSends();
      isSending = false;
      await Promise.all(senders);
    },
    /** Every message is stored once with consecutive `seq` values, and every device equals a fresh fetch. */
    async expectConvergence() {
      for (const [index, device] of devices.entries()) {
        const expectedState = await fetchFreshState(accounts[index]!);
        const { messages, rev } = expectedState[roomId]!;
        expect(messages.map(({ body }) => body).toSorted()).toEqual(sentBodies.toSorted());
        expect(messages.map(({ seq }) => seq)).toEqual(range(1, sentBodies.length + 1));
        await expect.poll(() => getRoomState(device, roomId).rev).toBe(rev);
        await loadMissingHistory(device);
        await expect.poll(() => getVisibleState(device)).toEqual(expectedState);
      }
    },
  };
}
