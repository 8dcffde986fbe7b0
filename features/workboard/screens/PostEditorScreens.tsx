import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentMember } from '@/lib/hooks/useSession';
import { PostEditor } from '../components/PostEditor';
import { PostLoader } from '../components/PostLoader';

export function NewPostScreen(): ReactNode {
  return <PostEditor />;
}

export function EditPostScreen(): ReactNode {
  const { t } = useTranslation();
  const member = useCurrentMember();
  return (
    <PostLoader title={t('workboard.edit')}>
      {(post) =>
        post.authorId === member.id ? <PostEditor post={post} /> : <Redirect href={`/workboard/${post.id}`} />
      }
    </PostLoader>
  );
}
