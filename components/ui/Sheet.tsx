import type { ReactNode } from 'react';
import { BottomSheetFrame } from '@/components/gestures';
import { confirmDiscard } from './confirm-discard';
import { DialogFrame } from './DialogFrame';
import { Overlay } from './Overlay';
import type { SheetLayout } from './sheet-layout';
import { useIsDesktop } from './useIsDesktop';

export interface SheetProps {
  title: string;
  /** Defaults to true, for a sheet that is mounted only while it is open. */
  isOpen?: boolean;
  layout?: SheetLayout;
  /** Buttons below the content. */
  footer?: ReactNode;
  /** Asks before closing, so that typed text is not lost. */
  hasUnsavedChanges?: boolean;
  onClose: () => void;
  children?: ReactNode;
}

/**
 * A bottom sheet on a phone and a dialog on PC. On a phone its content sees the providers above
 * `OverlayProvider`, but no context of the screen that opened it.
 */
export function Sheet({
  title,
  isOpen = true,
  layout = 'form',
  footer,
  hasUnsavedChanges = false,
  onClose,
  children,
}: SheetProps): ReactNode {
  const isDesktop = useIsDesktop();
  if (!isOpen) return null;

  async function closeAfterConfirmation(): Promise<void> {
    if (await confirmDiscard()) onClose();
  }

  const onRequestClose = hasUnsavedChanges ? closeAfterConfirmation : () => onClose();
  const frameProps = { title, layout, footer, onRequestClose, children };
  return (
    <Overlay label={title} onRequestClose={onRequestClose}>
      {isDesktop ? (
        <DialogFrame {...frameProps} />
      ) : (
        <BottomSheetFrame {...frameProps} canSwipeToClose={!hasUnsavedChanges} />
      )}
    </Overlay>
  );
}
