export { OrgChartScreen as default } from '@/features/org';
