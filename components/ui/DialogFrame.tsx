import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { Backdrop } from './Backdrop';
import { Panel } from './Panel';
import { sheetStyles, type SheetFrameProps } from './sheet-layout';
import { SheetHeader } from './SheetHeader';

export function DialogFrame({ title, layout, footer, onRequestClose, children }: SheetFrameProps): ReactNode {
  const isList = layout === 'list';
  return (
    <View style={styles.viewport}>
      <Backdrop onPress={onRequestClose} />
      <Panel padding={0} style={[styles.dialog, isList && styles.listDialog]}>
        <SheetHeader title={title} onClose={onRequestClose} />
        {isList ? (
          <View style={sheetStyles.list}>{children}</View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={sheetStyles[layout]}>
            {children}
          </ScrollView>
        )}
        {footer && <View style={sheetStyles.footer}>{footer}</View>}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
  },
  dialog: { width: '100%', maxWidth: 460, maxHeight: '100%', paddingTop: spacing.md },
  listDialog: { height: 600 },
});
