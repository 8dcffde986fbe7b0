import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/forms/FormSheet';
import { FormTextField } from '@/components/ui';
import { newSystemLinkSchema, type SystemLink } from '@/contract/system-links';
import { useCreateSystemLink, useUpdateSystemLink } from '@/lib/hooks/query/system-links';

interface SystemLinkSheetProps {
  /** The link to edit. Without it, the sheet adds one. */
  link?: SystemLink;
  onClose: () => void;
}

export function SystemLinkSheet({ link, onClose }: SystemLinkSheetProps): ReactNode {
  const { t } = useTranslation();
  const createLink = useCreateSystemLink();
  const updateLink = useUpdateSystemLink();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(newSystemLinkSchema),
    defaultValues: link ?? { label: '', url: '' },
  });
  const isSaving = createLink.isPending || updateLink.isPending;
  const saveLink = handleSubmit((fields) => {
    if (isSaving) return;
    if (link) updateLink.mutate({ id: link.id, update: fields }, { onSuccess: onClose });
    else createLink.mutate(fields, { onSuccess: onClose });
  });

  return (
    <FormSheet
      title={t(link ? 'admin.editLink' : 'admin.addLink')}
      isDirty={formState.isDirty}
      isSaving={isSaving}
      onSubmit={saveLink}
      onClose={onClose}
    >
      <FormTextField control={control} name="label" label={t('fields.name')} autoFocus={!link} />
      <FormTextField
        control={control}
        name="url"
        label={t('fields.url')}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => saveLink()}
      />
    </FormSheet>
  );
}
