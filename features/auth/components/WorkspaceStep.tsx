import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { enterWorkspace, type SignInAddress } from '@/api/auth/sign-in.api';
import { Avatar, Button, ListRow } from '@/components/ui';
import type { Verification } from '@/contract/auth';
import { getLanguage } from '@/lib/i18n';
import { spacing } from '@/theme';
import { CreateWorkspaceStep } from './CreateWorkspaceStep';
import { SignInCard } from './SignInCard';

export interface WorkspaceStepProps {
  address: SignInAddress;
  verification: Verification;
  onRestart: () => void;
}

export function WorkspaceStep({ address, verification, onRestart }: WorkspaceStepProps): ReactNode {
  const { t } = useTranslation();
  const { serverUrl, email } = address;
  const { workspaces, canCreate } = verification;
  const hasWorkspaces = workspaces.length > 0;
  const [isCreating, setIsCreating] = useState(canCreate && !hasWorkspaces);
  const ticket = { serverUrl, ticket: verification.ticket, language: getLanguage() };
  const entry = useMutation({
    mutationFn: (workspaceId: string) => enterWorkspace(ticket, workspaceId),
    meta: { isErrorHandled: true },
  });

  if (isCreating) {
    return (
      <CreateWorkspaceStep ticket={ticket} onBack={hasWorkspaces ? () => setIsCreating(false) : onRestart} />
    );
  }

  if (!hasWorkspaces) {
    return (
      <SignInCard title={t('auth.noInviteTitle')} message={t('auth.noInviteMessage', { email })}>
        <Button label={t('auth.useAnotherEmail')} onPress={onRestart} />
      </SignInCard>
    );
  }

  return (
    <SignInCard title={t('auth.chooseTitle')} message={email} error={entry.error}>
      <View style={styles.rows}>
        {workspaces.map(({ id, name }) => (
          <ListRow
            key={id}
            title={name}
            leading={<Avatar name={name} colorKey={id} size={38} />}
            hasChevron
            disabled={entry.isPending}
            onPress={() => entry.mutate(id)}
          />
        ))}
        {canCreate && (
          <ListRow
            icon="add"
            title={t('auth.createWorkspace')}
            hasChevron
            onPress={() => setIsCreating(true)}
          />
        )}
      </View>
      <Button label={t('auth.useAnotherEmail')} variant="text" onPress={onRestart} />
    </SignInCard>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -spacing.md } });
