export { ApiKeysScreen as default } from '@/features/deferred';
