export { ApiKeysScreen as default } from '@/features/api-keys';
