import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout';
import { IconButton, Panel, QueryState } from '@/components/ui';
import type { SystemLink } from '@/contract/system-links';
import { useSystemLinks } from '@/lib/hooks/query/system-links';
import { spacing } from '@/theme';
import { SystemLinkRow } from '../components/links/SystemLinkRow';
import { SystemLinkSheet } from '../components/links/SystemLinkSheet';
import { SectionHeader } from '../components/SectionHeader';

export function SystemLinksScreen(): ReactNode {
  const { t } = useTranslation();
  const linksQuery = useSystemLinks();
  const [editor, setEditor] = useState<{ link?: SystemLink } | null>(null);
  const addButton = { label: t('admin.addLink'), onPress: () => setEditor({}) };

  return (
    <Screen
      isScrollable
      header={
        <SectionHeader title={t('admin.systemLinks')} actions={<IconButton icon="add" {...addButton} />} />
      }
    >
      <QueryState
        query={linksQuery}
        empty={{
          icon: 'apps-outline',
          title: t('systems.emptyTitle'),
          message: t('systems.emptyMessage'),
          action: addButton,
        }}
      >
        {(links) => (
          <Panel padding={spacing.xs}>
            {links.map((link, index) => (
              <SystemLinkRow
                key={link.id}
                link={link}
                index={index}
                linkCount={links.length}
                onEdit={() => setEditor({ link })}
              />
            ))}
          </Panel>
        )}
      </QueryState>
      {editor && <SystemLinkSheet link={editor.link} onClose={() => setEditor(null)} />}
    </Screen>
  );
}
