import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRoomOptions } from '@/components/chat/useRoomOptions';
import { FormSelect } from '@/components/forms/FormSelect';
import { FormSheet } from '@/components/forms/FormSheet';
import { Banner, FormTextField } from '@/components/ui';
import {
  type Integration,
  type IntegrationKind,
  integrationUpdateSchema,
  newIntegrationSchema,
} from '@/contract/integrations';
import { useSaveIntegration } from '@/lib/hooks/query/integrations';

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' } as const;

const { kind: kindSchema, targetRoomId: roomIdSchema } = newIntegrationSchema.shape;
const editFormSchema = integrationUpdateSchema.safeExtend({ kind: kindSchema, targetRoomId: roomIdSchema });

interface IntegrationSheetProps {
  kind: IntegrationKind;
  /** The integration to edit. Without it, the sheet creates one. */
  integration?: Integration;
  onClose: () => void;
}

export function IntegrationSheet({ kind, integration, onClose }: IntegrationSheetProps): ReactNode {
  const { t } = useTranslation();
  const roomOptions = useRoomOptions();
  const saveIntegration = useSaveIntegration();
  const [saved, setSaved] = useState(integration);
  const { control, handleSubmit, formState, reset, getValues } = useForm({
    resolver: zodResolver(integration ? editFormSchema : newIntegrationSchema),
    defaultValues: {
      kind,
      label: integration?.label ?? '',
      targetRoomId: integration?.targetRoomId ?? '',
      url: '',
      username: '',
      password: '',
    },
  });

  /** After a failed scan the sheet stays open, so that a typo can be corrected without retyping the rest. */
  function handleSaved(result: Integration): void {
    setSaved(result);
    reset(getValues());
    if (result.status === 'connected') onClose();
  }

  function openNewChannel(): void {
    onClose();
    router.navigate('/chats/new-channel');
  }

  return (
    <FormSheet
      title={t(`integrations.${kind}`)}
      submitLabel={t(integration ? 'common.save' : 'integrations.connect')}
      isDirty={formState.isDirty}
      isSaving={saveIntegration.isPending}
      onSubmit={handleSubmit((values) =>
        saveIntegration.mutate({ id: saved?.id, values }, { onSuccess: handleSaved }),
      )}
      onClose={onClose}
    >
      {!saved && roomOptions.length === 0 && (
        <Banner
          message={t('integrations.noRooms')}
          action={{ label: t('chats.create.channel'), onPress: openNewChannel }}
        />
      )}
      <FormTextField
        control={control}
        name="label"
        label={t('fields.name')}
        hint={t('integrations.labelHint')}
      />
      {!saved && (
        <FormSelect
          control={control}
          name="targetRoomId"
          label={t('integrations.room')}
          options={roomOptions}
          disabled={roomOptions.length === 0}
        />
      )}
      {kind !== 'custom' && (
        <>
          <FormTextField
            {...VERBATIM_INPUT}
            control={control}
            name="url"
            label={t('fields.url')}
            hint={t(integration ? 'integrations.keepAddressHint' : `integrations.${kind}UrlHint`)}
            placeholder={integration?.host ?? 'https://'}
            inputMode="url"
          />
          <FormTextField
            {...VERBATIM_INPUT}
            control={control}
            name="username"
            label={t('integrations.username')}
          />
          <FormTextField
            {...VERBATIM_INPUT}
            control={control}
            name="password"
            label={t('integrations.password')}
            secureTextEntry
          />
        </>
      )}
      {saved?.errorCause && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={t(`integrations.cause_${saved.errorCause}`)}
        />
      )}
    </FormSheet>
  );
}
