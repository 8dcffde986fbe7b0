import { randomUUID } from 'node:crypto';
import { NIL as NIL_UUID, v5 as deriveUuid } from 'uuid';

/**
 * Returns the primary key for a new row. A request that `caller` repeats with the same `clientId` gets the same
 * key, so it cannot insert a second row.
 */
export function createRowId(caller: string, clientId: string | undefined): string {
  return clientId ? deriveUuid(`${caller}:${clientId}`, NIL_UUID) : randomUUID();
}
