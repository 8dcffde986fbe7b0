import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction, MenuButton } from '@/components/ui';
import type { Post } from '@/contract/posts';
import { useCurrentMember } from '@/lib/hooks/query/members';
import { useDeletePost, usePinPost } from '@/lib/hooks/query/posts';
import { getPostPath } from '@/lib/post-path';

export function PostMenu({ post: { id, title, pinned, authorId } }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const member = useCurrentMember();
  const pinning = usePinPost();
  const deletion = useDeletePost();
  const isAuthor = member.id === authorId;
  const isAdmin = member.role === 'admin';
  if (!isAuthor && !isAdmin) return null;

  async function handleDelete(): Promise<void> {
    const options = {
      title: t('workboard.deleteTitle'),
      message: title,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    };
    if (await confirmAction(options)) deletion.mutate(id);
  }

  return (
    <MenuButton
      label={t('workboard.actions')}
      variant="plain"
      actions={[
        isAuthor && {
          label: t('common.edit'),
          icon: 'create-outline',
          onPress: () => router.push(`${getPostPath(id)}/edit`),
        },
        isAdmin && {
          label: t(pinned ? 'workboard.unpin' : 'workboard.pin'),
          icon: 'pin-outline',
          onPress: () => pinning.mutate({ id, pinned: !pinned }),
        },
        { label: t('common.delete'), icon: 'trash-outline', isDestructive: true, onPress: handleDelete },
      ]}
    />
  );
}
