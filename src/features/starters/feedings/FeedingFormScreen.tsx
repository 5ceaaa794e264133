import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { findFeeding, listRecentFeedings } from '@/db/feedingRepository';
import { findStarter } from '@/db/starterRepository';
import { feedingSchema, type Feeding } from '@/domain/starters/feeding';
import { createNextFeeding } from '@/domain/starters/feedingRules';
import type { Starter } from '@/domain/starters/starter';
import { useLocalization } from '@/i18n/localization';
import type { Services } from '@/services/services';
import { useServices } from '@/services/ServicesProvider';
import { getSettings } from '@/state/settingsStore';
import { Button } from '@/ui/Button';
import { useSchemaForm } from '@/ui/form/useSchemaForm';
import { useSheetForm } from '@/ui/form/useSheetForm';
import { runAction } from '@/ui/overlay/toast';
import { MissingItemScreen } from '@/ui/screen/MissingItemScreen';
import { ScrollBody } from '@/ui/screen/ScrollBody';
import { SheetScreen } from '@/ui/screen/SheetScreen';

import { confirmAndDeleteFeeding, logFeeding, updateFeeding } from './feedingActions';
import { FeedingFields } from './FeedingFields';
import { requestWriteAccess } from '../starterActions';

interface FeedingFormParams {
  starterId: string;
  /** Without it the form logs a new feeding. */
  feedingId?: string;
}

interface FeedingFormProps {
  starter: Starter;
  feeding: Feeding;
  isNew: boolean;
}

function loadFormProps(
  { database, clock, createId }: Services,
  { starterId, feedingId }: FeedingFormParams,
): FeedingFormProps | null {
  const starter = findStarter(database, starterId);
  if (!starter) return null;
  if (feedingId !== undefined) {
    const feeding = findFeeding(database, feedingId);
    return feeding?.starterId === starterId ? { starter, feeding, isNew: false } : null;
  }
  const [lastFeeding = null] = listRecentFeedings(database, starterId, 1);
  const identity = { id: createId(), fedAt: clock.getNow() };
  const feeding = createNextFeeding(starter, lastFeeding, identity, getSettings().units);
  return { starter, feeding, isNew: true };
}

function FeedingForm({ starter, feeding, isNew }: FeedingFormProps): ReactNode {
  const services = useServices();
  const { t } = useLocalization();
  const fedAt = feedingSchema.shape.fedAt.refine((instant) => instant <= services.clock.getNow());
  const form = useSchemaForm(feedingSchema.extend({ fedAt }), feeding);

  const { submit, close } = useSheetForm(form, async (values) => {
    if (!(await requestWriteAccess(services, starter.id))) return false;
    if (isNew) logFeeding(services, starter, values);
    else updateFeeding(services, values);
    return true;
  });

  async function deleteAndClose(): Promise<void> {
    if (!(await requestWriteAccess(services, starter.id))) return;
    if (await confirmAndDeleteFeeding(services, feeding)) close();
  }

  return (
    <SheetScreen
      title={t(isNew ? 'starters.feeding.log' : 'starters.feeding.edit')}
      footer={
        <>
          {!isNew && (
            <Button
              icon={Trash}
              label={t('common.delete')}
              accessibilityLabel={t('starters.feeding.delete')}
              onPress={() => runAction(deleteAndClose)}
              fills
            />
          )}
          <Button variant="primary" label={t('common.save')} onPress={submit} fills />
        </>
      }
    >
      <ScrollBody>
        <FeedingFields form={form} />
      </ScrollBody>
    </SheetScreen>
  );
}

export function FeedingFormScreen(params: FeedingFormParams): ReactNode {
  const services = useServices();
  const { t } = useLocalization();
  // Read once: the form stays as it is while the sheet closes after a save or a deletion.
  const [formProps] = useState(() => loadFormProps(services, params));
  if (formProps) return <FeedingForm {...formProps} />;
  return (
    <MissingItemScreen
      title={t('starters.feeding.missingTitle')}
      message={t('starters.feeding.missingMessage')}
    />
  );
}
