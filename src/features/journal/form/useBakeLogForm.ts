import { useCallback, useEffect, useRef, useState } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';

import { saveBakeLogDraft } from '@/db/bakeLogDraftRepository';
import { MAX_PHOTO_COUNT, type Photo } from '@/domain/journal/bakeLog';
import {
  bakeLogFormSchema,
  convertToBakeLog,
  type BakeLogFormValues,
} from '@/domain/journal/bakeLogForm';
import { useLocalization } from '@/i18n/localization';
import type { PhotoSource } from '@/services/photoPicker';
import { useServices } from '@/services/ServicesProvider';
import { useDiscardGuard } from '@/ui/form/useDiscardGuard';
import { useSchemaForm } from '@/ui/form/useSchemaForm';
import { runAction, showToast } from '@/ui/overlay/toast';
import { navigateBack } from '@/ui/screen/navigateBack';

import { saveWithinLimit } from '../../paywall/requestPro';
import { pickPhotos } from '../../photos/pickPhotos';
import { useRecoveredPhotos } from '../../photos/pickRecovery';
import { discardDraft, importJournalPhoto, submitBakeLog } from '../bakeLogActions';
import { deleteUnusedPhotos } from '../photoCleanup';
import type { FormSource } from './loadFormSource';

const AUTOSAVE_DELAY_MS = 800;

export interface PhotoEditor {
  /** Captions are as of the last change to the list; the form holds the typed ones. */
  photos: Photo[];
  isAdding: boolean;
  addPhotos: (source: PhotoSource) => void;
  removePhoto: (index: number) => void;
  makeCover: (index: number) => void;
}

interface BakeLogForm {
  form: UseFormReturn<BakeLogFormValues>;
  photoEditor: PhotoEditor;
  submit: () => void;
}

/** The form's state. It is mirrored in a draft until it is saved or discarded. */
export function useBakeLogForm(source: FormSource): BakeLogForm {
  const { path, initialValues, isNewEntry, isRestoredDraft } = source;
  const services = useServices();
  const { t } = useLocalization();
  const form = useSchemaForm(bakeLogFormSchema, initialValues);
  const photoArray = useFieldArray({ control: form.control, name: 'photos' });
  const [isAdding, setIsAdding] = useState(false);
  const isClosed = useRef(false);
  const isDirty = form.formState.isDirty || isRestoredDraft;

  const disableDiscardGuard = useDiscardGuard(isDirty || isAdding, () => {
    isClosed.current = true;
    discardDraft(services, path);
  });

  // A draft is a safeguard, so a failure to write it must not interrupt the baker.
  const saveDraft = useCallback(() => {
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
    let timer = setTimeout(saveDraft, AUTOSAVE_DELAY_MS);
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback() {
        clearTimeout(timer);
        timer = setTimeout(saveDraft, AUTOSAVE_DELAY_MS);
      },
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [form, isDirty, path, saveDraft, services]);

  const countFreeSlots = (): number => MAX_PHOTO_COUNT - form.getValues('photos').length;

  async function attachPhoto(uri: string): Promise<void> {
    const fileName = await importJournalPhoto(services, uri);
    if (isClosed.current) {
      deleteUnusedPhotos(services, [fileName]);
      return;
    }
    photoArray.append({ fileName, caption: '' }, { shouldFocus: false });
    saveDraft();
  }

  /** Decodes one photo at a time, to bound memory. One that fails does not stop the others. */
  async function attachPhotos(uris: string[]): Promise<void> {
    setIsAdding(true);
    for (const uri of uris.slice(0, countFreeSlots())) {
      try {
        await attachPhoto(uri);
      } catch (error) {
        console.error('Importing a photo failed', error);
        showToast({ tone: 'error', message: t('journal.photos.addFailed') });
      }
    }
    setIsAdding(false);
  }

  useRecoveredPhotos(path, (uris) => runAction(() => attachPhotos(uris)));

  function addPhotos(photoSource: PhotoSource): void {
    runAction(async () => {
      if (isDirty) saveDraft();
      const request = { source: photoSource, maxCount: countFreeSlots(), returnPath: path };
      await attachPhotos(await pickPhotos(services, request));
    }, t('journal.photos.addFailed'));
  }

  function removePhoto(index: number): void {
    const fileName = form.getValues(`photos.${index}.fileName`);
    photoArray.remove(index);
    saveDraft();
    deleteUnusedPhotos(services, [fileName]);
  }

  async function saveEntry(values: BakeLogFormValues): Promise<void> {
    const bakeLog = convertToBakeLog(values);
    const saved = await saveWithinLimit((isPro) =>
      submitBakeLog(services, { path, bakeLog, isPro }),
    );
    // A double tap saves the same id twice, and must go back only once.
    if (!saved || isClosed.current) return;
    isClosed.current = true;
    disableDiscardGuard();
    navigateBack();
    showToast({ message: t(isNewEntry ? 'journal.form.added' : 'journal.form.updated') });
  }

  return {
    form,
    photoEditor: {
      photos: photoArray.fields,
      isAdding,
      addPhotos,
      removePhoto,
      makeCover: (index) => photoArray.move(index, 0),
    },
    submit: () => runAction(form.handleSubmit(saveEntry), t('journal.form.saveFailed')),
  };
}
