export { SummaryScreen as default } from '@/features/notifications';
