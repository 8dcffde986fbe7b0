import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { confirmAction, type IconName, type MenuAction, showToast } from '@/components/ui';
import type { Member, MemberUpdate } from '@/contract/members';
import { useResendInvite } from '@/lib/hooks/query/invites';
import { useUpdateMember } from '@/lib/hooks/query/members';

/** Each key names the action's label in the `admin` catalogue, and with "Message" its confirmation. */
const UPDATE_ACTIONS = {
  makeAdmin: { update: { role: 'admin' }, icon: 'shield-checkmark-outline', isDestructive: false },
  removeAdmin: { update: { role: 'member' }, icon: 'shield-outline', isDestructive: false },
  cancelInvite: { update: { status: 'deactivated' }, icon: 'close-circle-outline', isDestructive: true },
  deactivate: { update: { status: 'deactivated' }, icon: 'person-remove-outline', isDestructive: true },
  reactivate: { update: { status: 'active' }, icon: 'person-add-outline', isDestructive: false },
} satisfies Record<string, { update: MemberUpdate; icon: IconName; isDestructive: boolean }>;

/** The role, device, invitation and status actions that apply to `member`. */
export function useMemberActions({ id, name, role, status }: Member): MenuAction[] {
  const { t } = useTranslation();
  const updateMember = useUpdateMember();
  const resendInvite = useResendInvite();

  function createUpdateAction(key: keyof typeof UPDATE_ACTIONS): MenuAction {
    const { update, icon, isDestructive } = UPDATE_ACTIONS[key];
    const label = t(`admin.${key}`);

    async function confirmUpdate(): Promise<void> {
      const message = t(`admin.${key}Message`, { name });
      const cancelLabel = t(key === 'cancelInvite' ? 'admin.keepInvite' : 'common.cancel');
      if (await confirmAction({ title: label, message, confirmLabel: label, cancelLabel, isDestructive })) {
        updateMember.mutate({ id, update });
      }
    }

    return { label, icon, isDestructive, onPress: confirmUpdate };
  }

  if (status === 'deactivated') return [createUpdateAction('reactivate')];
  const roleAction = createUpdateAction(role === 'admin' ? 'removeAdmin' : 'makeAdmin');
  const devicesAction: MenuAction = {
    label: t('devices.title'),
    icon: 'phone-portrait-outline',
    onPress: () => router.push(`/admin/devices/${id}`),
  };
  if (status === 'active') return [roleAction, devicesAction, createUpdateAction('deactivate')];
  const resendAction: MenuAction = {
    label: t('admin.resendInvite'),
    icon: 'mail-outline',
    onPress: () =>
      resendInvite.mutate(id, { onSuccess: () => showToast(t('admin.invitesSent', { count: 1 })) }),
  };
  return [resendAction, roleAction, createUpdateAction('cancelInvite')];
}
