import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toast, ToastProvider } from 'react-native-toast-notifications';
import { sizes, spacing, type ColorName } from '@/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Panel } from './Panel';
import { Text } from './Text';
import { ToastLayer } from './ToastLayer';
import { useIsMotionReduced } from './useIsMotionReduced';

type ToastTone = 'info' | 'success' | 'danger';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;
const ANIMATION_DURATION_MS = 250;

const TONE_ICONS: Record<ToastTone, { name: IconName; color: ColorName }> = {
  info: { name: 'information-circle', color: 'accentText' },
  success: { name: 'checkmark-circle', color: 'successText' },
  danger: { name: 'alert-circle', color: 'dangerText' },
};

export interface ToastOptions {
  tone?: ToastTone;
  /** A button in the toast, such as Undo. */
  action?: { label: string; onPress: () => void };
}

function ToastCard({ message, tone = 'info', action }: ToastOptions & { message: string }): ReactNode {
  function handleActionPress(): void {
    Toast.hideAll();
    action?.onPress();
  }

  return (
    <Panel role="alert" padding={0} style={styles.card}>
      <View style={styles.content}>
        <Icon {...TONE_ICONS[tone]} />
        <Text variant="small" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && <Button label={action.label} variant="text" onPress={handleActionPress} />}
    </Panel>
  );
}

/** Shows a translated `message`, replacing the current toast. */
export function showToast(message: string, options: ToastOptions = {}): void {
  const duration = options.action || options.tone === 'danger' ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.hideAll();
  Toast.show(<ToastCard message={message} {...options} />, { duration });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  return (
    <>
      {children}
      <ToastLayer>
        <ToastProvider
          placement="top"
          animationDuration={isMotionReduced ? 0 : ANIMATION_DURATION_MS}
          offsetTop={insets.top + sizes.header + spacing.md}
          renderToast={(toast) => <>{toast.message}</>}
        >
          {null}
        </ToastProvider>
      </ToastLayer>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    // The action moves below the message when both do not fit on one line.
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    maxWidth: 480,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    paddingLeft: spacing.lg,
  },
  content: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  message: { flexShrink: 1, paddingVertical: spacing.md, paddingLeft: spacing.sm, paddingRight: spacing.lg },
});
