import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeZoneOptions } from '@/components/forms/select-options';
import { Screen } from '@/components/layout';
import { ListRow, Panel, QueryState } from '@/components/ui';
import { useWorkspace } from '@/lib/hooks/query/workspace';
import { LANGUAGE_NAMES } from '@/lib/i18n/language-preference';
import { spacing } from '@/theme';
import { SectionHeader } from '../components/SectionHeader';
import { WorkspaceSettingsSheet } from '../components/WorkspaceSettingsSheet';

export function WorkspaceSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const workspaceQuery = useWorkspace();
  const [timeZoneOption] = useTimeZoneOptions(workspaceQuery.data?.timeZone);
  const [isEditing, setIsEditing] = useState(false);
  const rowProps = { hasChevron: true, onPress: () => setIsEditing(true) };

  return (
    <Screen header={<SectionHeader title={t('admin.workspaceSettings')} />} isScrollable>
      <QueryState query={workspaceQuery}>
        {(workspace) => (
          <Panel padding={spacing.xs}>
            <ListRow
              {...rowProps}
              icon="business-outline"
              title={t('admin.workspaceName')}
              subtitle={workspace.name}
            />
            <ListRow
              {...rowProps}
              icon="globe-outline"
              title={t('fields.timeZone')}
              subtitle={timeZoneOption?.label}
            />
            <ListRow
              {...rowProps}
              icon="language-outline"
              title={t('admin.defaultLanguage')}
              subtitle={LANGUAGE_NAMES[workspace.defaultLanguage]}
            />
            {isEditing && (
              <WorkspaceSettingsSheet workspace={workspace} onClose={() => setIsEditing(false)} />
            )}
          </Panel>
        )}
      </QueryState>
    </Screen>
  );
}
