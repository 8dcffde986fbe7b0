import { STATUS_FILTERS } from '@/contract/attendance';

export const TEAM_FILTERS = [...STATUS_FILTERS, 'nearLimit'] as const;
export type TeamFilter = (typeof TEAM_FILTERS)[number];
