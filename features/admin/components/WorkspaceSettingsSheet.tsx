import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSelect } from '@/components/forms/FormSelect';
import { FormSheet } from '@/components/forms/FormSheet';
import { useTimeZoneOptions } from '@/components/forms/select-options';
import { FormTextField } from '@/components/ui';
import { type Workspace, workspaceSettingsSchema } from '@/contract/workspaces';
import { useUpdateWorkspace } from '@/lib/hooks/query/workspace';
import { LANGUAGE_OPTIONS } from '@/lib/i18n/language-preference';

interface WorkspaceSettingsSheetProps {
  workspace: Workspace;
  onClose: () => void;
}

export function WorkspaceSettingsSheet({ workspace, onClose }: WorkspaceSettingsSheetProps): ReactNode {
  const { t } = useTranslation();
  const updateWorkspace = useUpdateWorkspace();
  const timeZoneOptions = useTimeZoneOptions(workspace.timeZone);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(workspaceSettingsSchema),
    defaultValues: workspace,
  });

  return (
    <FormSheet
      title={t('admin.workspaceSettings')}
      isDirty={formState.isDirty}
      isSaving={updateWorkspace.isPending}
      onSubmit={handleSubmit((settings) => updateWorkspace.mutate(settings, { onSuccess: onClose }))}
      onClose={onClose}
    >
      <FormTextField control={control} name="name" label={t('admin.workspaceName')} />
      <FormSelect
        control={control}
        name="timeZone"
        label={t('fields.timeZone')}
        hint={t('admin.timeZoneHint')}
        options={timeZoneOptions}
      />
      <FormSelect
        control={control}
        name="defaultLanguage"
        label={t('admin.defaultLanguage')}
        options={LANGUAGE_OPTIONS}
      />
    </FormSheet>
  );
}
