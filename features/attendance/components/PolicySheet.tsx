import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/forms/FormSheet';
import { FormTextField } from '@/components/ui';
import {
  type AttendancePolicy,
  attendancePolicySchema,
  MAX_DAILY_BREAK_MINUTES,
  MAX_WEEKLY_LIMIT_HOURS,
} from '@/contract/attendance';
import { useUpdateAttendancePolicy } from '@/lib/hooks/query/attendance';
import { round } from '@/tree-shaken/es-toolkit';
import * as z from '@/tree-shaken/zod';

/** Accepts a decimal comma, which is the only separator on some languages' keypads. */
const numberTextSchema = z
  .string()
  .trim()
  .min(1)
  .transform((text) => Number(text.replace(',', '.')));

const policyFormSchema = z.object({
  // The field holds hours, and its parsed value is minutes.
  weeklyLimit: numberTextSchema
    .transform((hours) => Math.round(hours * 60))
    .pipe(attendancePolicySchema.shape.weeklyLimitMinutes),
  dailyBreakMinutes: numberTextSchema.pipe(attendancePolicySchema.shape.dailyBreakMinutes),
});

export function PolicySheet({
  policy,
  onClose,
}: {
  policy: AttendancePolicy;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const updatePolicy = useUpdateAttendancePolicy();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(policyFormSchema),
    defaultValues: {
      weeklyLimit: String(round(policy.weeklyLimitMinutes / 60, 2)),
      dailyBreakMinutes: String(policy.dailyBreakMinutes),
    },
  });
  const submitForm = handleSubmit(({ weeklyLimit, dailyBreakMinutes }) =>
    updatePolicy.mutate({ weeklyLimitMinutes: weeklyLimit, dailyBreakMinutes }, { onSuccess: onClose }),
  );

  return (
    <FormSheet
      title={t('attendance.policy')}
      isDirty={formState.isDirty}
      isSaving={updatePolicy.isPending}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="weeklyLimit"
        label={t('attendance.weeklyLimit')}
        hint={t('attendance.weeklyLimitHint', { max: MAX_WEEKLY_LIMIT_HOURS })}
        inputMode="decimal"
      />
      <FormTextField
        control={control}
        name="dailyBreakMinutes"
        label={t('attendance.dailyBreak')}
        hint={t('attendance.dailyBreakHint', { max: MAX_DAILY_BREAK_MINUTES })}
        inputMode="numeric"
        onSubmitEditing={() => submitForm()}
      />
    </FormSheet>
  );
}
