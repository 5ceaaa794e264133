import Archive from 'lucide-react-native/icons/archive';
import Download from 'lucide-react-native/icons/download';
import FileBraces from 'lucide-react-native/icons/file-braces';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import Table from 'lucide-react-native/icons/table';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { choosePdfSubject } from '@/features/pdf/choosePdfSubject';
import { getLocalization, useLocalization } from '@/i18n/localization';
import type { Services } from '@/services/services';
import { useServices } from '@/services/ServicesProvider';
import { useIsPro } from '@/state/entitlementStore';
import { Badge } from '@/ui/Badge';
import { ListCard, ListRow } from '@/ui/ListRow';
import { askQuestion } from '@/ui/overlay/prompts';
import { runAction, showToast } from '@/ui/overlay/toast';
import { Section } from '@/ui/Section';

import { deleteAllData } from './deleteAllData';
import { runFileAction, shareBackup, shareJsonExport, showCsvMenu } from './export/exportActions';
import { startImport } from './startImport';

async function confirmAndDeleteAll(services: Services): Promise<void> {
  const { t } = getLocalization();
  const answer = await askQuestion({
    title: t('backup.deleteAll.question'),
    message: t('backup.deleteAll.message'),
    answers: [
      { value: 'delete', label: t('backup.deleteAll.confirm'), variant: 'danger' },
      { value: 'backUp', label: t('backup.deleteAll.backUpFirst') },
      { value: 'cancel', label: t('common.cancel'), variant: 'plain' },
    ],
  });
  if (answer === 'backUp') runFileAction(() => shareBackup(services));
  if (answer !== 'delete') return;
  // Expires the toast, whose Undo would otherwise restore a record.
  showToast(null);
  deleteAllData(services);
  // Deleting the settings may have changed the language.
  showToast({ message: getLocalization().t('backup.deleteAll.done') });
}

export function DataSettings(): ReactNode {
  const { t } = useLocalization();
  const services = useServices();
  const isPro = useIsPro();
  return (
    <Section title={t('backup.section')}>
      <ListCard>
        <ListRow
          icon={Archive}
          title={t('backup.backup.title')}
          subtitle={t('backup.backup.hint')}
          onPress={() => runFileAction(() => shareBackup(services))}
        />
        <ListRow
          icon={Download}
          title={t('backup.import.title')}
          subtitle={t('backup.import.hint')}
          onPress={() => runFileAction(() => startImport(services))}
        />
      </ListCard>
      <ListCard>
        <ListRow
          icon={FileBraces}
          title={t('backup.json.title')}
          subtitle={t('backup.json.hint')}
          onPress={() => runFileAction(() => shareJsonExport(services))}
        />
        <ListRow
          icon={Table}
          title={t('backup.csv.title')}
          subtitle={t('backup.csv.hint')}
          onPress={() => runAction(() => showCsvMenu(services))}
        />
        <ListRow
          icon={FileText}
          title={t('pdf.export')}
          subtitle={t('pdf.hint')}
          accessory={
            isPro ? undefined : <Badge tint="premium" icon={Lock} label={t('common.pro')} />
          }
          onPress={() => runFileAction(() => choosePdfSubject(services))}
        />
      </ListCard>
      <ListCard>
        <ListRow
          isDestructive
          icon={Trash}
          title={t('backup.deleteAll.title')}
          accessory={null}
          onPress={() => runAction(() => confirmAndDeleteAll(services))}
        />
      </ListCard>
    </Section>
  );
}
