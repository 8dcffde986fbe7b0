export { AssistantScreen as default } from '@/features/deferred';
