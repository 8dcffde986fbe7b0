import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction, IconTile, ListRow, MenuButton } from '@/components/ui';
import type { EmoticonLink } from '@/contract/emoticons';
import { useRevokeEmoticonLink } from '@/lib/hooks/query/emoticons';
import { Emoticon } from './Emoticon';

export const ROW_IMAGE_SIZE = 38;

export function LinkRow({ link, onRenew }: { link: EmoticonLink; onRenew: () => void }): ReactNode {
  const { t } = useTranslation();
  const { mutate: revokeLink } = useRevokeEmoticonLink();
  const name = link.sourceName;
  const hasFailed = link.status === 'failed';
  const itemRefs = link.packs.flatMap((pack) => pack.itemRefs);
  const contents = [
    t('emoticons.imageCount', { count: itemRefs.length }),
    ...link.packs.map((pack) => pack.name),
  ];

  async function handleUnlink(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('emoticons.unlinkTitle', { name }),
      message: t('emoticons.unlinkMessage'),
      confirmLabel: t('emoticons.unlink'),
      isDestructive: true,
    });
    if (isConfirmed) revokeLink(link.id);
  }

  return (
    <ListRow
      leading={
        hasFailed ? (
          <IconTile icon="warning-outline" tone="warning" />
        ) : (
          <Emoticon emoticonRef={itemRefs[0]} size={ROW_IMAGE_SIZE} />
        )
      }
      title={name}
      subtitle={hasFailed ? t('emoticons.linkFailed') : contents.join(' · ')}
      actions={
        <MenuButton
          label={t('emoticons.linkOptions', { name })}
          title={name}
          variant="plain"
          actions={[
            link.source === 'matrix' && {
              label: t('emoticons.linkAgain'),
              icon: 'refresh',
              onPress: onRenew,
            },
            {
              label: t('emoticons.unlink'),
              icon: 'unlink-outline',
              isDestructive: true,
              onPress: handleUnlink,
            },
          ]}
        />
      }
    />
  );
}
