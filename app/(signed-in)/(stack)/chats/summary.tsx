export { SummaryScreen as default } from '@/features/deferred';
