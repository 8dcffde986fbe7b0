import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { Button, Sheet, Text } from '@/components/ui';
import {
  closePermissionPrompt,
  openSystemSettings,
  recheckRefusedPermissions,
  usePermissionStore,
} from '@/lib/permissions';

function handleClose(): void {
  closePermissionPrompt();
  void recheckRefusedPermissions();
}

function handleConfirm(): void {
  handleClose();
  void openSystemSettings?.();
}

/** The "Grant in settings" dialog of every permission. Mount it once. */
export function PermissionPrompt(): ReactNode {
  const { t } = useTranslation();
  const name = usePermissionStore((state) => state.promptedName);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void recheckRefusedPermissions();
    });
    return () => subscription.remove();
  }, []);

  if (!name) return null;
  return (
    <Sheet title={t('permissions.title')} onClose={handleClose}>
      <Text>{t(`permissions.${name}`)}</Text>
      <Text color="mutedText">
        {t(openSystemSettings ? 'permissions.restWorks' : 'permissions.browserSteps')}
      </Text>
      <Button
        label={t(openSystemSettings ? 'common.grantInSettings' : 'common.done')}
        onPress={handleConfirm}
      />
    </Sheet>
  );
}
