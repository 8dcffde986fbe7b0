import { isEqual } from '@/tree-shaken/es-toolkit';
import { useRef } from 'react';
import type { WithClientId } from '@/contract/fields';
import { generateId } from '@/services/generate-id';

/**
 * Wraps `createResource` so that a retry with unchanged fields repeats the `clientId` of the failed attempt. If only
 * the response was lost, the server then returns what it already created.
 */
export function useIdempotentCreation<Fields extends object, Result>(
  createResource: (fields: WithClientId<Fields>) => Promise<Result>,
): (fields: Fields) => Promise<Result> {
  const unconfirmedAttempt = useRef<{ fields: Fields; clientId: string }>(null);
  return async (fields) => {
    const previous = unconfirmedAttempt.current;
    const clientId = previous && isEqual(previous.fields, fields) ? previous.clientId : generateId();
    unconfirmedAttempt.current = { fields, clientId };
    const result = await createResource({ ...fields, clientId });
    unconfirmedAttempt.current = null;
    return result;
  };
}
