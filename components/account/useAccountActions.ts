import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { session } from '@/api/session';
import { confirmAction, type MenuAction } from '@/components/ui';
import { useMyWorkspaces } from '@/lib/hooks/query/workspace';
import { useCurrentMember } from '@/lib/hooks/useSession';

/** My profile, my other workspaces and sign-out, for the drawer, the account menu and Settings. */
export function useAccountActions(): MenuAction[] {
  const { t } = useTranslation();
  const member = useCurrentMember();
  const { data: workspaces = [] } = useMyWorkspaces();
  const switchWorkspace = useMutation({ mutationFn: session.switchWorkspace });
  const signOut = useMutation({ mutationFn: session.signOut });

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('navigation.signOutTitle'),
      message: t('navigation.signOutMessage'),
      confirmLabel: t('navigation.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) signOut.mutate();
  }

  const switchActions = workspaces
    .filter(({ id }) => id !== member.workspaceId)
    .map(({ id, name }): MenuAction => ({
      label: t('navigation.switchWorkspace', { name }),
      icon: 'swap-horizontal-outline',
      disabled: switchWorkspace.isPending,
      onPress: () => switchWorkspace.mutate(id),
    }));

  return [
    {
      label: t('navigation.myProfile'),
      icon: 'person-outline',
      onPress: () => router.navigate(`/members/${member.id}`),
    },
    ...switchActions,
    { label: t('navigation.signOut'), icon: 'log-out-outline', isDestructive: true, onPress: confirmSignOut },
  ];
}
