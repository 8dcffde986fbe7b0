import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MemberAvatar } from '@/components/members';
import { ListRow, MenuButton, StatusChip } from '@/components/ui';
import { getDepartmentPath } from '@/contract/department-tree';
import type { Member } from '@/contract/members';
import { useDepartmentTree } from '@/lib/hooks/query/departments';
import { getDisplayName } from '@/lib/hooks/query/members';
import { useIsWide } from '@/theme';
import { compact } from '@/tree-shaken/es-toolkit';
import { useMemberActions } from '../../hooks/useMemberActions';

/** In a narrower window, a department and a chip would leave too little width for the address. */
const COLUMNS_MIN_WINDOW_WIDTH = 1200;

export function MemberRow({ member, onEdit }: { member: Member; onEdit: () => void }): ReactNode {
  const { t } = useTranslation();
  const memberActions = useMemberActions(member);
  const hasColumns = useIsWide(COLUMNS_MIN_WINDOW_WIDTH);
  const department = getDepartmentPath(useDepartmentTree(), member.departmentId).at(-1);
  const isAdmin = member.role === 'admin';
  const statusLabel = compact([
    isAdmin && t('org.role_admin'),
    member.status === 'invited' && t('org.invited'),
  ]).join(' · ');
  const hasChip = hasColumns && statusLabel !== '';
  return (
    <ListRow
      isTruncated
      leading={<MemberAvatar memberId={member.id} size={40} />}
      title={getDisplayName(member)}
      subtitle={compact([!hasChip && statusLabel, member.email]).join(' · ')}
      value={hasColumns ? department?.name : undefined}
      trailing={
        hasColumns && (
          <View style={styles.chipColumn}>
            {hasChip && <StatusChip label={statusLabel} tone={isAdmin ? 'accent' : 'neutral'} />}
          </View>
        )
      }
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

const styles = StyleSheet.create({ chipColumn: { minWidth: 72, alignItems: 'flex-end' } });
