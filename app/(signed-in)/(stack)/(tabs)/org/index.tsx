export { OrgChartScreen as default } from '@/features/deferred';
