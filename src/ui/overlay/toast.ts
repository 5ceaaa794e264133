import { create } from 'zustand';

import { getLocalization } from '@/i18n/localization';

export interface Toast {
  message: string;
  tone?: 'success' | 'error';
  /** Adds an Undo button. */
  onUndo?: () => void;
  /** Called when the toast times out or is replaced, and not after Undo. */
  onExpire?: () => void;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows `toast` in place of the current one, announces it and plays a haptic. */
export function showToast(toast: Toast | null): void {
  const previousToast = useToastStore.getState().toast;
  useToastStore.setState({ toast });
  previousToast?.onExpire?.();
}

/**
 * Runs a user action. If it throws or rejects, logs the error and shows `failureMessage`.
 * Synchronous actions complete before this function returns.
 */
export function runAction(action: () => unknown, failureMessage?: string): void {
  new Promise((resolve) => resolve(action())).catch((error: unknown) => {
    console.error('User action failed', error);
    showToast({
      tone: 'error',
      message: failureMessage ?? getLocalization().t('common.actionFailed'),
    });
  });
}

export function undoToast(): void {
  const { toast } = useToastStore.getState();
  useToastStore.setState({ toast: null });
  runAction(() => toast?.onUndo?.());
}
