import { useRef } from 'react';
import type { FieldErrors, FieldValues, UseFormReturn } from 'react-hook-form';

import { useDiscardGuard } from './useDiscardGuard';
import { runAction } from '../overlay/toast';
import { navigateBack } from '../screen/navigateBack';

interface SheetFormOptions<Values extends FieldValues> {
  /** Leaves the sheet after a save. The default goes back. */
  onSaved?: () => void;
  onInvalid?: (errors: FieldErrors<Values>) => void;
  onDiscard?: () => void;
  /** True when there is unsaved work that the form's own dirty state does not cover. */
  hasOtherChanges?: boolean;
  failureMessage?: string;
}

interface SheetForm {
  submit: () => void;
  /** Closes the sheet without the question about unsaved changes. */
  close: () => void;
}

/**
 * Asks before unsaved changes are discarded, and leaves the sheet when `save` resolves true.
 * A double tap saves and leaves once.
 */
export function useSheetForm<Values extends FieldValues>(
  { formState, handleSubmit }: UseFormReturn<Values>,
  save: (values: Values) => Promise<boolean>,
  {
    onSaved = navigateBack,
    onInvalid,
    onDiscard,
    hasOtherChanges = false,
    failureMessage,
  }: SheetFormOptions<Values> = {},
): SheetForm {
  const disableDiscardGuard = useDiscardGuard(formState.isDirty || hasOtherChanges, onDiscard);
  const isSavingOrSaved = useRef(false);

  async function saveOnce(values: Values): Promise<void> {
    if (isSavingOrSaved.current) return;
    isSavingOrSaved.current = true;
    let isSaved = false;
    try {
      isSaved = await save(values);
    } finally {
      isSavingOrSaved.current = isSaved;
    }
    if (!isSaved) return;
    disableDiscardGuard();
    onSaved();
  }

  return {
    submit: () => runAction(handleSubmit(saveOnce, onInvalid), failureMessage),
    close() {
      disableDiscardGuard();
      navigateBack();
    },
  };
}
