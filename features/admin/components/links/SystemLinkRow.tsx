import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction, ListRow, type MenuAction, MenuButton } from '@/components/ui';
import type { SystemLink } from '@/contract/system-links';
import { useDeleteSystemLink, useUpdateSystemLink } from '@/lib/hooks/query/system-links';
import { listReorderActions } from '../../reorder-actions';

interface SystemLinkRowProps {
  link: SystemLink;
  index: number;
  linkCount: number;
  onEdit: () => void;
}

export function SystemLinkRow({ link, index, linkCount, onEdit }: SystemLinkRowProps): ReactNode {
  const { t } = useTranslation();
  const { id, label: name, url } = link;
  const updateLink = useUpdateSystemLink();
  const deleteLink = useDeleteSystemLink();

  async function confirmDelete(): Promise<void> {
    const title = t('admin.deleteTitle', { name });
    if (await confirmAction({ title, confirmLabel: t('common.delete'), isDestructive: true }))
      deleteLink.mutate(id);
  }

  const actions: (MenuAction | false)[] = [
    { label: t('admin.editLink'), icon: 'create-outline', onPress: onEdit },
    ...listReorderActions(index, linkCount, (sortOrder) => updateLink.mutate({ id, update: { sortOrder } })),
    { label: t('common.delete'), icon: 'trash-outline', isDestructive: true, onPress: confirmDelete },
  ];

  return (
    <ListRow
      isTruncated
      icon="globe-outline"
      title={name}
      subtitle={url}
      actions={
        <MenuButton label={t('admin.actionsFor', { name })} title={name} variant="plain" actions={actions} />
      }
      onPress={onEdit}
    />
  );
}
