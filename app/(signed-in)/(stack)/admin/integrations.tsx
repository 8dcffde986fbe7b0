export { IntegrationsScreen as default } from '@/features/deferred';
