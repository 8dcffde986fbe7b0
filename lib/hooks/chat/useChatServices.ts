import { useState } from 'react';
import { createStore, useStore } from 'zustand';
import type { ChatServices } from '@/services/chat/chat-services';

/** A store and not a context, because a phone renders sheets outside the signed-in tree. */
export const chatServicesStore = createStore<{ services: ChatServices | null }>(() => ({ services: null }));

export function useChatServices(): ChatServices {
  const currentServices = useStore(chatServicesStore, (state) => state.services);
  // A closing sheet can render once more after sign-out.
  const [servicesAtMount] = useState(currentServices);
  const services = currentServices ?? servicesAtMount;
  if (!services) throw new Error('useChatServices requires a mounted ChatServicesProvider.');
  return services;
}
