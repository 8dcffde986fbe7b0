export { ThreadScreen as default } from '@/features/conversation';
