import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useDiscardGuard } from '@/ui/form/useDiscardGuard';
import { runAction } from '@/ui/overlay/toast';
import { navigateBack } from '@/ui/screen/navigateBack';

interface SheetForm {
  submit: () => void;
  /** Closes the sheet without the question about unsaved changes. */
  close: () => void;
}

/** Closes the sheet when `save` resolves true. A double tap saves and closes once. */
export function useSheetForm<Values extends FieldValues>(
  { formState, handleSubmit }: UseFormReturn<Values>,
  save: (values: Values) => Promise<boolean>,
): SheetForm {
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);
  const isSavingOrSaved = useRef(false);

  function close(): void {
    disableDiscardGuard();
    navigateBack();
  }

  async function saveOnce(values: Values): Promise<void> {
    if (isSavingOrSaved.current) return;
    isSavingOrSaved.current = true;
    let isSaved = false;
    try {
      isSaved = await save(values);
    } finally {
      isSavingOrSaved.current = isSaved;
    }
    if (isSaved) close();
  }

  return { submit: () => runAction(handleSubmit(saveOnce)), close };
}
