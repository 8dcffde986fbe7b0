import { noop } from 'es-toolkit';
import Janode from 'janode';
import VideoRoomPlugin, { type VideoRoomHandle } from 'janode/plugins/videoroom';
import type { Config } from '../../../config';

const ERROR_CODES = { noSuchRoom: 426, roomExists: 427, noSuchFeed: 428 };

/** One WebSocket with one Janus session. Closing it ends the session and all of its media. */
export type JanusClient = { attachHandle: () => Promise<VideoRoomHandle>; close: () => Promise<void> };

/** janode starts the message of a plugin error with its code. */
export function isJanusError(error: unknown, ...names: (keyof typeof ERROR_CODES)[]): boolean {
  return error instanceof Error && names.some((name) => error.message.startsWith(`${ERROR_CODES[name]} `));
}

export async function connectJanus(config: Config): Promise<JanusClient> {
  // janode would write plain text to the console. Its errors reach the server's log as rejections.
  Janode.Logger.setLevel('none');
  const address = { url: config.JANUS_URL, apisecret: config.JANUS_API_SECRET };
  const connection = await Janode.connect({ address, max_retries: 1 });
  // `close` rejects only if the connection is closed already.
  const closeConnection = (): Promise<void> => connection.close().catch(noop);
  try {
    const session = await connection.create();
    return { attachHandle: () => session.attach(VideoRoomPlugin), close: closeConnection };
  } catch (error) {
    await closeConnection();
    throw error;
  }
}
