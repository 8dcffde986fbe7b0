import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/forms/FormSheet';
import { FormTimeField } from '@/components/forms/FormTimeField';
import { type QuietHours, quietHoursSchema } from '@/contract/notifications';
import { useUpdateNotificationSettings } from '@/lib/hooks/query/notifications';

export function QuietHoursSheet({
  quietHours,
  onClose,
}: {
  quietHours: QuietHours;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const updateSettings = useUpdateNotificationSettings();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(quietHoursSchema),
    defaultValues: quietHours,
  });
  const submitForm = handleSubmit((values) =>
    updateSettings.mutate({ quietHours: values }, { onSuccess: onClose }),
  );

  return (
    <FormSheet
      title={t('notifications.quietHours')}
      isDirty={formState.isDirty}
      isSaving={updateSettings.isPending}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormTimeField control={control} name="start" label={t('notifications.quietStart')} />
      <FormTimeField control={control} name="end" label={t('notifications.quietEnd')} />
    </FormSheet>
  );
}
