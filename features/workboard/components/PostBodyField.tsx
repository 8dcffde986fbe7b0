import { type ReactNode, useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MarkdownText } from '@/components/markdown';
import { FilterChips, FormTextField } from '@/components/ui';
import type { PostForm } from '../hooks/usePostForm';

const MODES = ['write', 'preview'] as const;

export function PostBodyField({ control }: { control: Control<PostForm> }): ReactNode {
  const { t } = useTranslation();
  const [mode, setMode] = useState<(typeof MODES)[number]>('write');
  const body = useWatch({ control, name: 'body' });
  return (
    <>
      <FilterChips
        label={t('workboard.editorMode')}
        options={MODES.map((value) => ({ value, label: t(`workboard.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === 'write' ? (
        <FormTextField
          control={control}
          name="body"
          label={t('workboard.bodyLabel')}
          hint={t('workboard.markdownHint')}
          multiline
          style={styles.body}
        />
      ) : (
        <View style={styles.body}>
          <MarkdownText>{body}</MarkdownText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 240 } });
