import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberAvatar } from '@/components/members';
import { ListRow, MenuButton, StatusChip } from '@/components/ui';
import type { Member } from '@/contract/members';
import { getDisplayName } from '@/lib/hooks/query/members';
import { useIsWide } from '@/theme';
import { compact } from '@/tree-shaken/es-toolkit';
import { useMemberActions } from '../../hooks/useMemberActions';

export function MemberRow({ member, onEdit }: { member: Member; onEdit: () => void }): ReactNode {
  const { t } = useTranslation();
  const memberActions = useMemberActions(member);
  const isWide = useIsWide();
  const isAdmin = member.role === 'admin';
  const statusLabel = compact([
    isAdmin && t('org.role_admin'),
    member.status === 'invited' && t('org.invited'),
  ]).join(' · ');
  // On a phone, a chip would leave too little width for the address.
  const hasChip = isWide && statusLabel !== '';
  return (
    <ListRow
      leading={<MemberAvatar memberId={member.id} size={40} />}
      title={getDisplayName(member)}
      subtitle={compact([member.email, !hasChip && statusLabel]).join('\n')}
      trailing={hasChip && <StatusChip label={statusLabel} tone={isAdmin ? 'accent' : 'neutral'} />}
      actions={
        <MenuButton
          label={t('admin.actionsFor', { name: member.name })}
          title={member.name}
          variant="plain"
          actions={[
            { label: t('org.editProfile'), icon: 'create-outline', onPress: onEdit },
            ...memberActions,
          ]}
        />
      }
      onPress={onEdit}
    />
  );
}
