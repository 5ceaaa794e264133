import { useState } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';

import { MAX_PHOTO_COUNT, type Photo } from '@/domain/journal/bakeLog';
import type { BakeLogFormValues } from '@/domain/journal/bakeLogForm';
import { deleteUnusedPhotos, importPickedPhoto } from '@/features/photos/photoFiles';
import { pickPhotos } from '@/features/photos/pickPhotos';
import { useRecoveredPhotos } from '@/features/photos/pickRecovery';
import { useLocalization } from '@/i18n/localization';
import type { PhotoSource } from '@/services/photoPicker';
import { useServices } from '@/services/ServicesProvider';
import { runAction, showToast } from '@/ui/overlay/toast';

import type { AutosavedDraft } from './useAutosavedDraft';

export interface PhotoEditor {
  /** Captions are as of the last change to the list; the form holds the typed ones. */
  photos: Photo[];
  /** Includes the pick, because the picker can close seconds before it delivers a cloud photo. */
  isAdding: boolean;
  addPhotos: (source: PhotoSource) => void;
  removePhoto: (index: number) => void;
  makeCover: (index: number) => void;
}

/** `path` is the form's route, which reopens if Android kills the app during a pick. */
export function usePhotoEditor(
  form: UseFormReturn<BakeLogFormValues>,
  draft: AutosavedDraft,
  path: string,
): PhotoEditor {
  const services = useServices();
  const { t } = useLocalization();
  const photoArray = useFieldArray({ control: form.control, name: 'photos' });
  const [isAdding, setIsAdding] = useState(false);
  const { isDirty } = form.formState;

  const countFreeSlots = (): number => MAX_PHOTO_COUNT - form.getValues('photos').length;

  /** Reports a failure and resolves, so that one photo does not stop the others. */
  async function attachPhoto(uri: string): Promise<void> {
    try {
      const fileName = await importPickedPhoto(services, uri);
      if (draft.isClosed()) {
        deleteUnusedPhotos(services, [fileName]);
        return;
      }
      photoArray.append({ fileName, caption: '' }, { shouldFocus: false });
      draft.save();
    } catch (error) {
      console.error('Importing a photo failed', error);
      showToast({ tone: 'error', message: t('journal.photos.addFailed') });
    }
  }

  /** Decodes one photo at a time, to bound memory. */
  function attachPhotos(pendingUris: string[] | Promise<string[]>): void {
    setIsAdding(true);
    runAction(async () => {
      try {
        for (const uri of (await pendingUris).slice(0, countFreeSlots())) await attachPhoto(uri);
      } finally {
        setIsAdding(false);
      }
    }, t('journal.photos.addFailed'));
  }

  useRecoveredPhotos(path, attachPhotos);

  return {
    photos: photoArray.fields,
    isAdding,
    addPhotos(source) {
      if (isDirty) draft.save();
      attachPhotos(pickPhotos(services, { source, maxCount: countFreeSlots(), returnPath: path }));
    },
    removePhoto(index) {
      const fileName = form.getValues(`photos.${index}.fileName`);
      photoArray.remove(index);
      draft.save();
      deleteUnusedPhotos(services, [fileName]);
    },
    makeCover: (index) => photoArray.move(index, 0),
  };
}
