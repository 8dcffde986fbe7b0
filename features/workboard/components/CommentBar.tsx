import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '@/components/layout/useDiscardGuard';
import { SubmitBar } from '@/components/ui/SubmitBar';
import { COMMENT_MAX_LENGTH } from '@/contract/posts';
import { useCreateComment } from '@/lib/hooks/query/posts';

export interface CommentBarProps {
  postId: string;
  onCreated: () => void;
}

export function CommentBar({ postId, onCreated }: CommentBarProps): ReactNode {
  const { t } = useTranslation();
  const [body, setBody] = useState('');
  const creation = useCreateComment();
  useDiscardGuard(body.trim() !== '');

  function handleSuccess(): void {
    // Keeps what was typed while the request ran.
    setBody((current) => current.replace(body, ''));
    onCreated();
  }

  return (
    <SubmitBar
      label={t('workboard.writeComment')}
      submitLabel={t('workboard.sendComment')}
      value={body}
      maxLength={COMMENT_MAX_LENGTH}
      disabled={creation.isPending}
      onChangeText={setBody}
      onSubmit={() => creation.mutate({ postId, body }, { onSuccess: handleSuccess })}
    />
  );
}
