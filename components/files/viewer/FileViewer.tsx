import { usePathname } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Header, Screen } from '@/components/layout';
import { IconButton, Overlay } from '@/components/ui';
import { getPagingKeyProps } from '@/components/ui/desktop-props';
import { sizes, spacing } from '@/theme';
import { clamp } from '@/tree-shaken/es-toolkit';
import { formatFileDetails } from '../file-description';
import { closeViewer, useViewerStore } from './open-file';
import { ViewerActions } from './ViewerActions';
import { ViewerContent } from './ViewerContent';

function moveIndex(step: number): void {
  useViewerStore.setState(({ files, index }) => ({ index: clamp(index + step, 0, files.length - 1) }));
}

/** The full-screen viewer that `openFile` opens. Mount it once, where a member is signed in. */
export function FileViewer(): ReactNode {
  const { t } = useTranslation();
  const { files, index } = useViewerStore();
  const pathname = usePathname();

  // Closes at sign-out, and when the browser's Back button changes the screen below.
  useEffect(() => closeViewer, [pathname]);

  const file = files[index];
  if (!file) return null;

  const closeButton = <IconButton icon="close" label={t('common.close')} onPress={closeViewer} />;
  return (
    <Overlay label={file.name} onRequestClose={closeViewer}>
      <View {...getPagingKeyProps(moveIndex)} style={styles.fill}>
        <Screen
          width="full"
          header={<Header title={file.name} subtitle={formatFileDetails(file)} actions={closeButton} />}
          footer={<ViewerActions key={file.id} file={file} />}
        >
          <View style={styles.fill}>
            <ViewerContent key={file.id} file={file} onSwipe={moveIndex} />
            {index > 0 && (
              <IconButton
                icon="chevron-back"
                label={t('files.previous')}
                onPress={() => moveIndex(-1)}
                style={[styles.arrow, styles.previous]}
              />
            )}
            {index < files.length - 1 && (
              <IconButton
                icon="chevron-forward"
                label={t('files.next')}
                onPress={() => moveIndex(1)}
                style={[styles.arrow, styles.next]}
              />
            )}
          </View>
        </Screen>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  arrow: { position: 'absolute', top: '50%', marginTop: -sizes.touchTarget / 2 },
  previous: { left: spacing.md },
  next: { right: spacing.md },
});
