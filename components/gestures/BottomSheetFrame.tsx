import BottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes, spacing, useTheme } from '@/theme';
import { Backdrop } from '@/components/ui/Backdrop';
import { Panel } from '@/components/ui/Panel';
import { IsInBottomSheetContext } from '@/components/ui/sheet-context';
import { sheetStyles, type SheetFrameProps } from '@/components/ui/sheet-layout';
import { SheetHeader } from '@/components/ui/SheetHeader';

const LIST_SNAP_POINTS = ['85%'];
const ANIMATION = { duration: 220 };

export interface BottomSheetFrameProps extends SheetFrameProps {
  canSwipeToClose: boolean;
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <Panel style={[style, styles.background]} />;
}

function SheetHandle(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.edge }]} />;
}

export function BottomSheetFrame({
  title,
  layout,
  footer,
  canSwipeToClose,
  onRequestClose,
  children,
}: BottomSheetFrameProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isList = layout === 'list';
  const safeAreaStyle = { paddingBottom: insets.bottom };
  const content = (
    <IsInBottomSheetContext value>
      <SheetHeader title={title} onClose={onRequestClose} />
      <View style={sheetStyles[layout]}>{children}</View>
      {footer && <View style={sheetStyles.footer}>{footer}</View>}
    </IsInBottomSheetContext>
  );

  return (
    <>
      <Backdrop onPress={onRequestClose} />
      <View style={styles.column}>
        <BottomSheet
          // By default the sheet is one accessibility element, which hides its content from screen readers.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          // A detached sheet has no clipping container, which a browser would scroll to reach the focused control.
          detached={Platform.OS === 'web'}
          enableOverDrag={false}
          animationConfigs={ANIMATION}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          topInset={insets.top + spacing.sm}
          snapPoints={isList ? LIST_SNAP_POINTS : undefined}
          enableDynamicSizing={!isList}
          enableContentPanningGesture={!isList}
          enablePanDownToClose={canSwipeToClose}
          keyboardBehavior={isList ? 'fillParent' : 'interactive'}
          keyboardBlurBehavior="restore"
          onClose={onRequestClose}
        >
          {isList ? (
            <View style={[styles.fill, safeAreaStyle]}>{content}</View>
          ) : (
            <BottomSheetScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={safeAreaStyle}>
              {content}
            </BottomSheetScrollView>
          )}
        </BottomSheet>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.readableWidth,
    pointerEvents: 'box-none',
  },
  // The bottom corners extend below the screen.
  background: { bottom: -radii.card, pointerEvents: 'none' },
  handle: { alignSelf: 'center', width: 40, height: 4, marginVertical: spacing.sm, borderRadius: radii.pill },
  fill: { flex: 1 },
});
