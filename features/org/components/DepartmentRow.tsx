import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, ListRow } from '@/components/ui';
import { formatNumber } from '@/lib/i18n';
import { sizes, spacing } from '@/theme';
import type { OrgDepartmentRow } from '../org-chart';
import { getRowIndent } from '../row-indent';

interface DepartmentRowProps {
  row: OrgDepartmentRow;
  isHighlighted: boolean;
  onPress: () => void;
}

export function DepartmentRow({ row, isHighlighted, onPress }: DepartmentRowProps): ReactNode {
  const { t } = useTranslation();
  const { department, depth, memberCount, isExpanded } = row;
  return (
    <ListRow
      aria-label={`${department.name}, ${t('org.memberCount', { count: memberCount })}`}
      aria-expanded={isExpanded}
      leading={<Icon name={isExpanded ? 'chevron-down' : 'chevron-forward'} size={16} color="mutedText" />}
      title={department.name}
      value={formatNumber(memberCount)}
      isSelected={isHighlighted}
      onPress={onPress}
      style={[styles.row, { marginLeft: getRowIndent(depth) }]}
    />
  );
}

const styles = StyleSheet.create({ row: { minHeight: sizes.touchTarget, gap: spacing.sm } });
