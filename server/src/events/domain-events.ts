import type { ServerContext } from '../context';

/** Notifies other modules on the same node of a committed change. `payloadType` exists only for inference. */
export type DomainEvent<Payload> = { name: string; payloadType?: Payload };

type EventHandler<Payload> = (context: ServerContext, payload: Payload) => Promise<void> | void;

export type Subscription = { eventName: string; handleEvent: EventHandler<unknown> };

export function defineDomainEvent<Payload>(name: string): DomainEvent<Payload> {
  return { name };
}

export function defineSubscription<Payload>(
  event: DomainEvent<Payload>,
  handleEvent: EventHandler<Payload>,
): Subscription {
  return { eventName: event.name, handleEvent: handleEvent as EventHandler<unknown> };
}

/** Never rejects: the change is already committed, so a subscriber's failure is only logged. */
export async function publishDomainEvent<Payload>(
  context: ServerContext,
  event: DomainEvent<Payload>,
  payload: Payload,
): Promise<void> {
  const subscriptions = context.subscriptions.filter(({ eventName }) => eventName === event.name);
  await Promise.all(
    subscriptions.map(async ({ handleEvent }) => {
      try {
        await handleEvent(context, payload);
      } catch (error) {
        context.logger.error({ err: error, event: event.name }, 'Domain event subscriber failed');
      }
    }),
  );
}
