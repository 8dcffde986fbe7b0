import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, type IconName, ListRow, Panel } from '@/components/ui';
import { type Plan, PLAN_LIMITS, PLANS } from '@/contract/plans';
import { formatFileSize, formatNumber } from '@/lib/i18n';
import { spacing } from '@/theme';

const ICON_BY_PLAN: Record<Plan, IconName> = {
  free: 'leaf-outline',
  standard: 'business-outline',
  premium: 'diamond-outline',
};

export function PlanList({ currentPlan }: { currentPlan: Plan }): ReactNode {
  const { t } = useTranslation();
  return (
    <Panel padding={spacing.xs}>
      {PLANS.map((plan) => (
        <ListRow
          key={plan}
          icon={ICON_BY_PLAN[plan]}
          title={t(`usage.plan_${plan}`)}
          subtitle={t('usage.planLimits', {
            members: formatNumber(PLAN_LIMITS[plan].memberLimit),
            storage: formatFileSize(PLAN_LIMITS[plan].storageLimitBytes),
          })}
          trailing={
            plan === currentPlan && (
              <Icon name="checkmark-circle" size={22} color="accentText" label={t('usage.currentPlan')} />
            )
          }
        />
      ))}
    </Panel>
  );
}
