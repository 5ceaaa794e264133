import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

export interface OpenDialog {
  title: string;
  content: ReactNode;
  /** The dialog has full height and its content scrolls itself. */
  isList: boolean;
  dismiss: () => void;
}

/** The last dialog is on top. */
export const useDialogStore = create<{ dialogs: OpenDialog[] }>(() => ({ dialogs: [] }));

/**
 * Shows a short sheet over the focused screen. Resolves with the value passed to `close`, or with
 * null when the baker dismisses it. A long form is a route with `SheetScreen` instead.
 */
export function showDialog<Result>(
  title: string,
  renderContent: (close: (result: Result | null) => void) => ReactNode,
  { isList = false } = {},
): Promise<Result | null> {
  return new Promise((resolve) => {
    function close(result: Result | null): void {
      useDialogStore.setState(({ dialogs }) => ({
        dialogs: dialogs.filter((other) => other !== dialog),
      }));
      resolve(result);
    }
    const dialog = { title, isList, content: renderContent(close), dismiss: () => close(null) };
    Keyboard.dismiss();
    useDialogStore.setState(({ dialogs }) => ({ dialogs: [...dialogs, dialog] }));
  });
}

export function dismissAllDialogs(): void {
  for (const dialog of useDialogStore.getState().dialogs) dialog.dismiss();
}
