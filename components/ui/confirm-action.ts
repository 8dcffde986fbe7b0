import { create } from 'zustand';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmRequest extends ConfirmOptions {
  resolveRequest: (isConfirmed: boolean) => void;
}

export const useConfirmStore = create<{ request: ConfirmRequest | null }>(() => ({ request: null }));

export function cancelConfirmation(): void {
  useConfirmStore.getState().request?.resolveRequest(false);
}

/** Shows the confirm dialog. Resolves to false when it is cancelled, dismissed or replaced. */
export function confirmAction(options: ConfirmOptions): Promise<boolean> {
  cancelConfirmation();
  return new Promise((resolve) => {
    function resolveRequest(isConfirmed: boolean): void {
      useConfirmStore.setState({ request: null });
      resolve(isConfirmed);
    }
    useConfirmStore.setState({ request: { ...options, resolveRequest } });
  });
}
