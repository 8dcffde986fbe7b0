import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '@/components/layout';
import { Banner, ListRow, Panel, QueryState } from '@/components/ui';
import { useAttendancePolicy } from '@/lib/hooks/query/attendance';
import { formatDuration } from '@/lib/i18n';
import { spacing } from '@/theme';
import { PolicySheet } from '../components/PolicySheet';

export function AttendancePolicyScreen(): ReactNode {
  const { t } = useTranslation();
  const policyQuery = useAttendancePolicy();
  const [isEditing, setIsEditing] = useState(false);
  const rowProps = { hasChevron: true, onPress: () => setIsEditing(true) };

  return (
    <Screen
      header={<Header title={t('attendance.policy')} leading="backOnPhone" backHref="/admin" />}
      isScrollable
    >
      <QueryState query={policyQuery}>
        {(policy) => (
          <>
            <Panel padding={spacing.xs}>
              <ListRow
                {...rowProps}
                icon="speedometer-outline"
                title={t('fields.weeklyLimitMinutes')}
                subtitle={formatDuration(policy.weeklyLimitMinutes)}
              />
              <ListRow
                {...rowProps}
                icon="cafe-outline"
                title={t('fields.breakMinutes')}
                subtitle={formatDuration(policy.dailyBreakMinutes)}
              />
            </Panel>
            <Banner
              icon="information-circle-outline"
              tone="neutral"
              message={t('attendance.policyAppliesToHistory')}
            />
            {isEditing && <PolicySheet policy={policy} onClose={() => setIsEditing(false)} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
