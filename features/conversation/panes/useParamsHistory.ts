import { router } from 'expo-router';

export type PushParams = (params: Record<string, string | undefined>) => void;

/** Only a browser has a history of query parameters; see the `.web.ts` sibling. */
export function useParamsHistory(): PushParams {
  return router.setParams;
}
