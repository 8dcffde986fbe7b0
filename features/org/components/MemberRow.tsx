import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveStatusChip } from '@/components/attendance/AttendanceStatusChip';
import { MemberAvatar } from '@/components/members';
import { ListRow, StatusChip } from '@/components/ui';
import { useMember } from '@/lib/hooks/query/members';
import { compact } from '@/tree-shaken/es-toolkit';
import { getRowIndent } from '../row-indent';

export interface MemberSelection {
  selectedMemberId?: string;
  onSelectMember: (memberId: string) => void;
}

interface MemberRowProps extends MemberSelection {
  memberId: string;
  depth?: number;
  isHead?: boolean;
}

export function MemberRow({
  memberId,
  depth = 0,
  isHead = false,
  selectedMemberId,
  onSelectMember,
}: MemberRowProps): ReactNode {
  const { t } = useTranslation();
  const member = useMember(memberId);
  if (!member) return null;
  // A title such as "Head of Sales" makes the label redundant.
  const hasHeadLabel = isHead && !member.title.includes(t('org.head'));
  return (
    <ListRow
      isTruncated
      leading={<MemberAvatar memberId={memberId} size={40} hasPresence />}
      title={member.name}
      subtitle={compact([hasHeadLabel && t('org.head'), member.title]).join(' · ')}
      trailing={
        member.status === 'invited' ? (
          <StatusChip label={t('org.invited')} />
        ) : (
          <LiveStatusChip memberId={memberId} />
        )
      }
      isSelected={memberId === selectedMemberId}
      onPress={() => onSelectMember(memberId)}
      style={{ marginLeft: getRowIndent(depth) }}
    />
  );
}
