import type { UseFormReturn } from 'react-hook-form';

import {
  bakeLogFormSchema,
  convertToBakeLog,
  type BakeLogFormValues,
} from '@/domain/journal/bakeLogForm';
import { saveWithinLimit } from '@/features/paywall/requestPro';
import { useLocalization } from '@/i18n/localization';
import { useServices } from '@/services/ServicesProvider';
import { useSchemaForm } from '@/ui/form/useSchemaForm';
import { useSheetForm } from '@/ui/form/useSheetForm';
import { showToast } from '@/ui/overlay/toast';

import { discardDraft, submitBakeLog } from '../bakeLogActions';
import type { FormSource } from './loadFormSource';
import { useAutosavedDraft } from './useAutosavedDraft';
import { usePhotoEditor, type PhotoEditor } from './usePhotoEditor';

interface BakeLogForm {
  form: UseFormReturn<BakeLogFormValues>;
  photoEditor: PhotoEditor;
  submit: () => void;
}

export function useBakeLogForm(source: FormSource): BakeLogForm {
  const { path, initialValues, isNewEntry, isRestoredDraft } = source;
  const services = useServices();
  const { t } = useLocalization();
  const form = useSchemaForm(bakeLogFormSchema, initialValues);
  const draft = useAutosavedDraft(form, source);
  const photoEditor = usePhotoEditor(form, draft, path);

  async function saveEntry(values: BakeLogFormValues): Promise<boolean> {
    const bakeLog = convertToBakeLog(values);
    const saved = await saveWithinLimit((isPro) =>
      submitBakeLog(services, { path, bakeLog, isPro }),
    );
    if (!saved) return false;
    draft.close();
    showToast({ message: t(isNewEntry ? 'journal.form.added' : 'journal.form.updated') });
    return true;
  }

  const { submit } = useSheetForm(form, saveEntry, {
    hasOtherChanges: isRestoredDraft || photoEditor.isAdding,
    failureMessage: t('journal.form.saveFailed'),
    onDiscard() {
      draft.close();
      discardDraft(services, path);
    },
  });

  return { form, photoEditor, submit };
}
