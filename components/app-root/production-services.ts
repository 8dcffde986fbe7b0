import type { AppServices } from '@/lib/app-services';

/** The real services. The dev entry and the tests start from these and replace some. */
export const productionServices: AppServices = {};
