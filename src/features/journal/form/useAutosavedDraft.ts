import { useCallback, useEffect, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { saveBakeLogDraft } from '@/db/bakeLogDraftRepository';
import type { BakeLogFormValues } from '@/domain/journal/bakeLogForm';
import { useServices } from '@/services/ServicesProvider';
import { runAction } from '@/ui/overlay/toast';

import { discardDraft } from '../bakeLogActions';
import type { FormSource } from './loadFormSource';

const AUTOSAVE_DELAY_MS = 800;

export interface AutosavedDraft {
  /** Writes the form's values now. Does nothing after `close`. */
  save: () => void;
  /** Stops all further writes. Call it when the form is saved or discarded. */
  close: () => void;
  isClosed: () => boolean;
}

/** Mirrors a changed form in a stored draft, so that it survives the app being killed. */
export function useAutosavedDraft(
  form: UseFormReturn<BakeLogFormValues>,
  { path, isRestoredDraft }: FormSource,
): AutosavedDraft {
  const services = useServices();
  const isClosed = useRef(false);
  const isDirty = form.formState.isDirty || isRestoredDraft;

  // A draft is a safeguard, so a failure to write it must not interrupt the baker.
  const save = useCallback(() => {
    if (isClosed.current) return;
    try {
      saveBakeLogDraft(services.database, { path, values: form.getValues() });
    } catch (error) {
      console.warn(`Saving the draft of ${path} failed`, error);
    }
  }, [form, path, services]);

  useEffect(() => {
    if (!isDirty) {
      runAction(() => discardDraft(services, path));
      return undefined;
    }
    let timer = setTimeout(save, AUTOSAVE_DELAY_MS);
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback() {
        clearTimeout(timer);
        timer = setTimeout(save, AUTOSAVE_DELAY_MS);
      },
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [form, isDirty, path, save, services]);

  return {
    save,
    close() {
      isClosed.current = true;
    },
    isClosed: () => isClosed.current,
  };
}
