import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, type IconName, ListRow, Panel } from '@/components/ui';
import { copyText } from '@/components/ui/copy-text';
import { formatDepartmentPath } from '@/contract/department-tree';
import type { Member } from '@/contract/members';
import { useDepartmentTree } from '@/lib/hooks/query/departments';
import { useWorkspace } from '@/lib/hooks/query/workspace';
import { useNow } from '@/lib/hooks/useNow';
import { formatDate } from '@/lib/i18n';
import { formatWeekdays } from '@/lib/i18n/format-weekdays';
import { spacing } from '@/theme';

function CopyableRow({ icon, title, text }: { icon: IconName; title: string; text: string }): ReactNode {
  const { t } = useTranslation();

  const copyButton = (
    <IconButton
      icon="copy-outline"
      label={`${t('common.copy')}: ${title}`}
      variant="plain"
      onPress={() => copyText(text)}
    />
  );
  return <ListRow icon={icon} title={title} subtitle={text} actions={copyButton} />;
}

function LocalTimeRow({ timeZone }: { timeZone: string }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <ListRow
      icon="globe-outline"
      title={t('org.localTime')}
      subtitle={formatDate(now, 'zonedTime', timeZone)}
    />
  );
}

export function ProfileDetails({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const { id, email, phone, departmentId, workHours } = member;
  const departmentPath = formatDepartmentPath(useDepartmentTree(), departmentId);
  const { data: workspace } = useWorkspace();
  const timeZone = member.timeZone ?? workspace?.timeZone;

  return (
    <Panel padding={spacing.xs}>
      {departmentPath !== '' && (
        <ListRow
          icon="git-network-outline"
          title={t('fields.department')}
          subtitle={departmentPath}
          hasChevron
          onPress={() => router.navigate(`/org?department=${departmentId}&member=${id}`)}
        />
      )}
      <CopyableRow icon="mail-outline" title={t('fields.email')} text={email} />
      {phone !== null && <CopyableRow icon="call-outline" title={t('fields.phone')} text={phone} />}
      {timeZone !== undefined && <LocalTimeRow timeZone={timeZone} />}
      <ListRow
        icon="briefcase-outline"
        title={t('fields.workHours')}
        subtitle={`${workHours.start}–${workHours.end} · ${formatWeekdays(workHours.weekdays)}`}
      />
    </Panel>
  );
}
