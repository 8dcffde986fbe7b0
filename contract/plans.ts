import * as z from '@/tree-shaken/zod';

export const PLANS = ['free', 'standard', 'premium'] as const;
export const planSchema = z.enum(PLANS);
export type Plan = z.infer<typeof planSchema>;

export type PlanLimits = { memberLimit: number; storageLimitBytes: number };

export const BYTES_PER_GIGABYTE = 1024 ** 3;

export const PLAN_LIMITS: Record<Plan, PlanLimits> = {
  free: { memberLimit: 50, storageLimitBytes: 5 * BYTES_PER_GIGABYTE },
  standard: { memberLimit: 500, storageLimitBytes: 100 * BYTES_PER_GIGABYTE },
  premium: { memberLimit: 10_000, storageLimitBytes: 1024 * BYTES_PER_GIGABYTE },
};
