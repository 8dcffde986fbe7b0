import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Header, Screen } from '@/components/layout';
import { Banner, Button, Panel, QueryState, SectionTitle, Text } from '@/components/ui';
import { MAX_FILE_BYTES } from '@/contract/files';
import type { Usage } from '@/contract/usage';
import { useUsage } from '@/lib/hooks/query/usage';
import { formatFileSize, formatNumber } from '@/lib/i18n';
import { spacing } from '@/theme';
import { PlanList } from '../components/PlanList';
import { getUsageTone, UsageMeter } from '../components/UsageMeter';

function UsageDetails({ usage }: { usage: Usage }): ReactNode {
  const { t } = useTranslation();
  const storageTone = getUsageTone(usage.storageUsedBytes / usage.storageLimitBytes);
  return (
    <>
      {storageTone !== 'brand' && (
        <Banner
          tone={storageTone}
          icon="warning-outline"
          message={t(storageTone === 'danger' ? 'usage.full' : 'usage.nearlyFull')}
        />
      )}
      <Panel style={styles.summary}>
        <View>
          <Text variant="caption" color="mutedText">
            {t('usage.currentPlan')}
          </Text>
          <Text variant="title">{t(`usage.plan_${usage.plan}`)}</Text>
        </View>
        <UsageMeter
          label={t('usage.members')}
          note={t('usage.membersNote')}
          used={usage.seatCount}
          limit={usage.memberLimit}
          formatValue={formatNumber}
        />
        <UsageMeter
          label={t('usage.storage')}
          note={t('usage.storageNote', { limit: formatFileSize(MAX_FILE_BYTES) })}
          used={usage.storageUsedBytes}
          limit={usage.storageLimitBytes}
          formatValue={formatFileSize}
        />
        <Button
          label={t('usage.freeUpSpace')}
          variant={storageTone === 'brand' ? 'secondary' : 'primary'}
          onPress={() => router.push('/usage/files')}
        />
      </Panel>
      <SectionTitle>{t('usage.plans')}</SectionTitle>
      <PlanList currentPlan={usage.plan} />
      <Text variant="caption" color="mutedText" style={styles.note}>
        {t('usage.changePlanNote')}
      </Text>
    </>
  );
}

export function UsageScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useUsage();
  return (
    <Screen
      header={<Header title={t('destinations.usage')} leading="backOnPhone" backHref="/more" />}
      isScrollable
    >
      <QueryState query={query}>{(usage) => <UsageDetails usage={usage} />}</QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.lg }, note: { paddingHorizontal: spacing.md } });
