import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AttachButton, FileDropZone, UploadTray } from '@/components/files';
import { goBack, Header, Screen } from '@/components/layout';
import { useDiscardGuard } from '@/components/layout/useDiscardGuard';
import { Banner, Button, FormTextField, Panel } from '@/components/ui';
import { MAX_FILES_PER_POST, type Post } from '@/contract/posts';
import { useUploads } from '@/lib/files';
import { useSavePost } from '@/lib/hooks/query/posts';
import { spacing } from '@/theme';
import { isEqual } from '@/tree-shaken/es-toolkit';
import { usePostForm } from '../hooks/usePostForm';
import { PostBodyField } from './PostBodyField';

/** Edits `post`, or writes a new one without it. */
export function PostEditor({ post }: { post?: Post }): ReactNode {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = usePostForm(post);
  const uploads = useUploads(post?.files);
  const saving = useSavePost();
  const hasTooManyFiles = uploads.items.length > MAX_FILES_PER_POST;
  const hasChangedFiles = !isEqual(
    uploads.items.map(({ file }) => file),
    post?.files ?? [],
  );

  useDiscardGuard((formState.isDirty || hasChangedFiles) && !saving.isSuccess);
  // An effect, because the confirmation above must be off before the screen closes.
  useEffect(() => {
    if (saving.isSuccess) goBack('/workboard');
  }, [saving.isSuccess]);

  const footer = (
    <View style={styles.footer}>
      <AttachButton icon="attach" onPick={uploads.addFiles} />
      <Button
        label={t(post ? 'common.save' : 'workboard.publish')}
        isLoading={saving.isPending}
        disabled={!uploads.isComplete || hasTooManyFiles}
        onPress={handleSubmit((form) => saving.mutate({ ...form, id: post?.id, fileIds: uploads.fileIds }))}
        style={styles.fill}
      />
    </View>
  );
  return (
    <FileDropZone onFiles={uploads.addFiles} style={styles.fill}>
      <Screen
        header={
          <Header title={t(post ? 'workboard.edit' : 'workboard.new')} leading="back" backHref="/workboard" />
        }
        footer={footer}
        isScrollable
      >
        <Panel padding={spacing.lg} style={styles.form}>
          <FormTextField
            control={control}
            name="title"
            label={t('workboard.titleLabel')}
            isWrapping
            autoFocus={!post}
          />
          <PostBodyField control={control} />
        </Panel>
        {hasTooManyFiles && (
          <Banner tone="danger" message={t('workboard.tooManyFiles', { max: MAX_FILES_PER_POST })} />
        )}
        <UploadTray {...uploads} />
      </Screen>
    </FileDropZone>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  form: { gap: spacing.lg },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
});
