import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PostEditor } from '../components/PostEditor';
import { PostLoader } from '../components/PostLoader';

export function NewPostScreen(): ReactNode {
  return <PostEditor />;
}

export function EditPostScreen(): ReactNode {
  const { t } = useTranslation();
  return <PostLoader title={t('workboard.edit')}>{(post) => <PostEditor post={post} />}</PostLoader>;
}
