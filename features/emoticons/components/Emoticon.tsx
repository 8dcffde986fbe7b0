import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui';
import { getEmoticonFileId } from '@/contract/emoticons';
import { STARTER_EMOTICON_BY_REF } from '../starter-pack';
import { LinkedEmoticonImage } from './LinkedEmoticonImage';

const MESSAGE_SIZE = 128;

export interface EmoticonProps {
  emoticonRef?: string;
  size?: number | '100%';
}

/** A ref that this version of the app does not know shows as a placeholder. */
export function Emoticon({ emoticonRef = '', size = MESSAGE_SIZE }: EmoticonProps): ReactNode {
  const { t } = useTranslation();
  const starter = STARTER_EMOTICON_BY_REF.get(emoticonRef);
  const fileId = getEmoticonFileId(emoticonRef);

  function renderImage(): ReactNode {
    const imageProps = {
      accessibilityLabel: '',
      contentFit: 'contain',
      style: StyleSheet.absoluteFill,
    } as const;
    const placeholder = <Icon name="happy-outline" size={28} color="mutedText" />;
    if (starter) return <Image {...imageProps} source={starter.image} />;
    return fileId ? (
      <LinkedEmoticonImage {...imageProps} fileId={fileId} fallback={placeholder} />
    ) : (
      placeholder
    );
  }

  return (
    <View
      role="img"
      aria-label={t(starter ? `emoticons.starter_${starter.name}` : 'emoticons.emoticon')}
      style={[styles.frame, { width: size }]}
    >
      {renderImage()}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center' },
});
