import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberAvatar } from '@/components/members';
import { ListRow, MenuButton, StatusChip } from '@/components/ui';
import type { Member } from '@/contract/members';
import { getDisplayName } from '@/lib/hooks/query/members';
import { useMemberActions } from '../../hooks/useMemberActions';

function MemberChip({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  if (member.status === 'invited') return <StatusChip label={t('org.invited')} tone="warning" />;
  return member.role === 'admin' && <StatusChip label={t('org.role_admin')} tone="accent" />;
}

export function MemberRow({ member, onEdit }: { member: Member; onEdit: () => void }): ReactNode {
  const { t } = useTranslation();
  const memberActions = useMemberActions(member);
  return (
    <ListRow
      leading={<MemberAvatar memberId={member.id} size={40} />}
      title={getDisplayName(member)}
      subtitle={member.email}
      trailing={<MemberChip member={member} />}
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
