import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormSheet } from '@/components/forms/FormSheet';
import { CheckboxRow, FormTextField, Text } from '@/components/ui';
import { newApiKeySchema } from '@/contract/api-keys';
import { API_SCOPES } from '@/contract/endpoint';
import { useCreateApiKey } from '@/lib/hooks/query/api-keys';
import { xor } from '@/tree-shaken/es-toolkit';
import { spacing } from '@/theme';
import { LABEL_KEY_BY_SCOPE } from '../scope-labels';

interface NewApiKeySheetProps {
  onCreated: (secret: string) => void;
  onClose: () => void;
}

export function NewApiKeySheet({ onCreated, onClose }: NewApiKeySheetProps): ReactNode {
  const { t } = useTranslation();
  const createApiKey = useCreateApiKey();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(newApiKeySchema),
    defaultValues: { label: '', scopes: [] },
  });
  const { field: scopesField, fieldState: scopesState } = useController({ control, name: 'scopes' });
  const submitForm = handleSubmit((newApiKey) => createApiKey.mutate(newApiKey, { onSuccess: onCreated }));

  return (
    <FormSheet
      title={t('apiKeys.create')}
      submitLabel={t('common.create')}
      isDirty={formState.isDirty}
      isSaving={createApiKey.isPending}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="label"
        autoFocus
        label={t('apiKeys.label')}
        hint={t('apiKeys.labelHint')}
      />
      <View role="group" aria-label={t('apiKeys.scopes')}>
        <Text variant="small" weight="semibold">
          {t('apiKeys.scopes')}
        </Text>
        <View style={styles.scopes}>
          {API_SCOPES.map((scope) => (
            <CheckboxRow
              key={scope}
              title={t(LABEL_KEY_BY_SCOPE[scope])}
              subtitle={scope}
              isChecked={scopesField.value.includes(scope)}
              onChange={() => scopesField.onChange(xor(scopesField.value, [scope]))}
            />
          ))}
        </View>
        {scopesState.invalid && (
          <Text role="alert" variant="caption" color="dangerText">
            {t('apiKeys.scopeRequired')}
          </Text>
        )}
      </View>
    </FormSheet>
  );
}

const styles = StyleSheet.create({ scopes: { marginTop: spacing.xs, marginHorizontal: -spacing.md } });
