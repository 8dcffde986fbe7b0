import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { CallController } from '@/services/calls/call-controller';
import type { CallState } from '@/services/calls/call-store';

export const CallControllerContext = createContext<CallController | null>(null);

export function useCallController(): CallController {
  const controller = use(CallControllerContext);
  if (!controller) throw new Error('useCallController requires a CallsProvider.');
  return controller;
}

export function useCallState<T>(selector: (state: CallState) => T): T {
  return useStore(useCallController().store, selector);
}
