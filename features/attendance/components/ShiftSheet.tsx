import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { applyFieldErrors } from '@/components/forms/apply-field-errors';
import { FormSheet } from '@/components/forms/FormSheet';
import { FormTimeField } from '@/components/forms/FormTimeField';
import { Button, confirmAction, FormTextField } from '@/components/ui';
import { shiftCorrectionSchema } from '@/contract/attendance';
import { timeOfDaySchema } from '@/contract/fields';
import { getLocalTime } from '@/contract/zoned-time';
import { type EditableShift, useDeleteShift, useSaveShift } from '@/lib/hooks/query/attendance';
import { formatDate } from '@/lib/i18n';
import { spacing } from '@/theme';
import * as z from '@/tree-shaken/zod';

const shiftFormSchema = shiftCorrectionSchema.extend({
  clockOutTime: z
    .string()
    .transform((time) => time || null)
    .pipe(shiftCorrectionSchema.shape.clockOutTime),
});

interface ShiftSheetProps {
  shift: EditableShift;
  timeZone: string;
  onClose: () => void;
}

export function ShiftSheet({ shift, timeZone, onClose }: ShiftSheetProps): ReactNode {
  const { t } = useTranslation();
  const { id, date, clockIn, clockOut } = shift;
  const saveShift = useSaveShift(shift);
  const deleteShift = useDeleteShift();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(shiftFormSchema),
    defaultValues: {
      clockInTime: clockIn ? getLocalTime(clockIn, timeZone) : '',
      clockOutTime: clockOut ? getLocalTime(clockOut, timeZone) : '',
      reason: '',
    },
  });
  const [clockInTime, clockOutTime] = useWatch({ control, name: ['clockInTime', 'clockOutTime'] });
  const endsNextDay = timeOfDaySchema.safeParse(clockOutTime).success && clockOutTime < clockInTime;

  const submitForm = handleSubmit((correction) => {
    if (saveShift.isPending) return;
    saveShift.mutate(correction, {
      onSuccess: onClose,
      onError: (error) => applyFieldErrors(error, setError),
    });
  });

  async function deleteAfterConfirmation(recordId: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('attendance.deleteShiftTitle'),
      message: t('attendance.correctionIsAudited'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteShift.mutate(recordId, { onSuccess: onClose });
  }

  return (
    <FormSheet
      title={formatDate(date, 'fullDate')}
      isDirty={formState.isDirty}
      isSaving={saveShift.isPending}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <View style={styles.times}>
        <FormTimeField
          control={control}
          name="clockInTime"
          label={t('attendance.clockInTime')}
          containerStyle={styles.time}
        />
        <FormTimeField
          control={control}
          name="clockOutTime"
          label={t('attendance.clockOutTime')}
          hint={endsNextDay ? t('attendance.endsNextDay') : undefined}
          containerStyle={styles.time}
        />
      </View>
      <FormTextField
        control={control}
        name="reason"
        label={t('attendance.reason')}
        hint={t('attendance.correctionIsAudited')}
        onSubmitEditing={() => submitForm()}
      />
      {id && (
        <Button
          label={t('attendance.deleteShift')}
          variant="dangerText"
          isLoading={deleteShift.isPending}
          onPress={() => deleteAfterConfirmation(id)}
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({ times: { flexDirection: 'row', gap: spacing.lg }, time: { flex: 1 } });
