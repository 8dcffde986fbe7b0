import type { Socket } from 'socket.io-client';
import { ApiError, parseErrorResponse } from '@/api/http/api-error';

const HANDSHAKE_TIMEOUT_MS = 15_000;

/** Connects `socket`. On failure it closes the socket and rejects with an `ApiError`. */
export async function performHandshake(socket: Socket): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    await new Promise<void>((resolve, reject) => {
      // Socket.IO's own timeout covers the transport but not the server's authentication step.
      timer = setTimeout(() => reject(new ApiError('timeout')), HANDSHAKE_TIMEOUT_MS);
      socket.once('connect', resolve);
      socket.once('disconnect', (reason) => reject(new ApiError('network_error', { message: reason })));
      socket.once('connect_error', ({ data, message }: Error & { data?: unknown }) => {
        reject(parseErrorResponse(data) ?? new ApiError('network_error', { message }));
      });
      socket.connect();
    });
  } catch (error) {
    socket.disconnect();
    throw error;
  } finally {
    clearTimeout(timer);
  }
}
