import type { z } from 'zod';

/** An event that the app emits. The server acknowledges it with `response` or with `{error}`. */
export type ClientEvent = { name: string; request: z.ZodType; response: z.ZodType };

/** An event that the server emits. */
export type ServerEvent = { name: string; payload: z.ZodType };

export type EventRequest<E extends ClientEvent> = z.input<E['request']>;
export type EventResponse<E extends ClientEvent> = z.output<E['response']>;
export type EventPayload<E extends ServerEvent> = z.output<E['payload']>;

export function defineClientEvent<const E extends ClientEvent>(event: E): E {
  return event;
}

export function defineServerEvent<const E extends ServerEvent>(event: E): E {
  return event;
}
