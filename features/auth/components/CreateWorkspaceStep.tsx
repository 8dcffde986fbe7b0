import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createWorkspace, type SignInTicket } from '@/api/auth/sign-in.api';
import { Button, FormTextField, Text } from '@/components/ui';
import { type NewWorkspace, newWorkspaceSchema } from '@/contract/auth';
import { timeZoneSchema } from '@/contract/fields';
import { useIdempotentCreation } from '@/lib/hooks/useIdempotentCreation';
import { formatTimeZone } from '@/lib/time-zones';
import { SignInCard } from './SignInCard';

export interface CreateWorkspaceStepProps {
  ticket: SignInTicket;
  onBack: () => void;
}

export function CreateWorkspaceStep({ ticket, onBack }: CreateWorkspaceStepProps): ReactNode {
  const { t } = useTranslation();
  const timeZone = timeZoneSchema.catch('UTC').parse(getCalendars()[0]?.timeZone);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(newWorkspaceSchema),
    defaultValues: { name: '', memberName: '', timeZone },
  });
  const creation = useMutation({
    mutationFn: useIdempotentCreation((workspace: NewWorkspace) => createWorkspace(ticket, workspace)),
    meta: { isErrorHandled: true },
  });
  const submitForm = handleSubmit((workspace) => {
    if (!creation.isPending) creation.mutate(workspace);
  });

  return (
    <SignInCard title={t('auth.createTitle')} message={t('auth.createMessage')} error={creation.error}>
      <FormTextField
        control={control}
        name="name"
        label={t('auth.workspaceName')}
        placeholder={t('auth.workspaceNamePlaceholder')}
        autoFocus
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('memberName')}
      />
      <FormTextField
        control={control}
        name="memberName"
        label={t('auth.memberName')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <Text variant="caption" color="mutedText">
        {t('auth.timeZoneNote', { timeZone: formatTimeZone(timeZone) })}
      </Text>
      <Button label={t('auth.createWorkspace')} isLoading={creation.isPending} onPress={submitForm} />
      <Button label={t('common.back')} variant="text" onPress={onBack} />
    </SignInCard>
  );
}
