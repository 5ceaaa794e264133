import { getLocalization } from '@/i18n/localization';
import { askQuestion } from '@/ui/overlay/prompts';

/** A message that is too long or too important for a toast. Resolves when it closes. */
export async function showNotice(title: string, message: string): Promise<void> {
  const label = getLocalization().t('backup.acknowledge');
  await askQuestion({ title, message, answers: [{ value: true, label, variant: 'primary' }] });
}
