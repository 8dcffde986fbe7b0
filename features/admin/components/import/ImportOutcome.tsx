import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import type { ImportResult } from '@/contract/member-import';

export function ImportOutcome({ result: { created, updated, errors } }: { result: ImportResult }): ReactNode {
  const { t } = useTranslation();
  const skippedRowCount = new Set(errors.map(({ row }) => row)).size;
  return (
    <>
      <Banner
        tone="success"
        icon="checkmark-circle-outline"
        message={t('memberImport.finished', { created, updated })}
        action={{ label: t('destinations.org'), onPress: () => router.navigate('/org') }}
      />
      {skippedRowCount > 0 && (
        <Banner
          tone="warning"
          icon="warning-outline"
          message={t('memberImport.skippedRows', { skippedRowCount })}
        />
      )}
    </>
  );
}
