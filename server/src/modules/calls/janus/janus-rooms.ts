import type { VideoRoomHandle } from 'janode/plugins/videoroom';
import { MAX_PARTICIPANT_COUNTS } from '@/contract/calls';
import type { ServerContext } from '../../../context';
import { connectJanus, isJanusError } from './janus-client';

const MAX_PUBLISHER_BITS_PER_SECOND = 2_500_000;

/** A Janus room has the id of its call. Every publisher requests it, so it exists again after Janus restarts. */
export async function ensureJanusRoom(
  context: Pick<ServerContext, 'config'>,
  handle: VideoRoomHandle,
  callId: string,
): Promise<void> {
  try {
    await handle.create({
      room: callId,
      admin_key: context.config.JANUS_ADMIN_KEY,
      is_private: true,
      // A reconnecting participant publishes its new feed before the old one is removed.
      max_publishers: MAX_PARTICIPANT_COUNTS.janus.video * 2,
      // Ties each subscriber to its publisher, so that removing a feed also stops what its owner receives.
      require_pvtid: true,
      audiocodec: 'opus',
      videocodec: 'vp8',
      bitrate: MAX_PUBLISHER_BITS_PER_SECOND,
      bitrate_cap: true,
    });
  } catch (error) {
    if (!isJanusError(error, 'roomExists')) throw error;
  }
}

/** Uses its own connection, so it works on any node. Never rejects: the call's change is already committed. */
async function sendRemovalRequest(
  context: ServerContext,
  sendRequest: (handle: VideoRoomHandle) => Promise<unknown>,
): Promise<void> {
  try {
    const client = await connectJanus(context.config);
    await client.attachHandle().then(sendRequest).finally(client.close);
  } catch (error) {
    if (isJanusError(error, 'noSuchRoom', 'noSuchFeed')) return;
    context.logger.warn({ err: error }, 'Janus removal request failed');
  }
}

export function removeJanusFeed(context: ServerContext, callId: string, feedId: string): Promise<void> {
  return sendRemovalRequest(context, (handle) => handle.kick({ room: callId, feed: feedId }));
}

export function removeJanusRoom(context: ServerContext, callId: string): Promise<void> {
  return sendRemovalRequest(context, (handle) => handle.destroy({ room: callId }));
}
