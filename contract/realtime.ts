import * as z from '@/tree-shaken/zod';
import { errorResponseSchema } from './errors';
import { emptySchema } from './fields';
import { defineServerEvent } from './socket-event';

/** Server data under `topic` is stale. A topic is the first segment of the app's query keys. */
export const changedEvent = defineServerEvent({ name: 'changed', payload: z.object({ topic: z.string() }) });

/** Reports an event that arrived without an acknowledgement callback and was therefore not processed. */
export const eventRejectedEvent = defineServerEvent({ name: 'event:rejected', payload: errorResponseSchema });

/** Events from other server nodes may have been lost. The device reconnects, which refetches everything. */
export const eventsMissedEvent = defineServerEvent({ name: 'events:missed', payload: emptySchema });
