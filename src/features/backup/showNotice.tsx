import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { getLocalization } from '@/i18n/localization';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { showDialog } from '@/ui/overlay/dialog';
import { Text } from '@/ui/Text';

/** A message that is too long or too important for a toast. Resolves when it closes. */
export async function showNotice(title: string, message: string, warning?: string): Promise<void> {
  const { t } = getLocalization();
  await showDialog(title, (close) => (
    <>
      {warning !== undefined && <Banner tint="warning" icon={TriangleAlert} message={warning} />}
      <Text variant="bodyLarge" color="textMuted">
        {message}
      </Text>
      <Button variant="primary" label={t('backup.acknowledge')} onPress={() => close(null)} />
    </>
  ));
}
