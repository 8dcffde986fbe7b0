import { createContext, use } from 'react';
import type { ChatServices } from '@/services/chat/chat-services';

export const ChatServicesContext = createContext<ChatServices | null>(null);

export function useChatServices(): ChatServices {
  const services = use(ChatServicesContext);
  if (!services) throw new Error('useChatServices requires a ChatServicesProvider.');
  return services;
}
