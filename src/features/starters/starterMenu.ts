import Archive from 'lucide-react-native/icons/archive';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import { exportStarterPdf } from '@/features/pdf/exportPdf';
import { openPlan } from '@/features/planner/plannerNavigation';
import type { Localization } from '@/i18n/localization';
import type { Services } from '@/services/services';
import type { MenuItem } from '@/ui/overlay/prompts';

import { showScoreHelp } from './ScoreBreakdown';
import type { StarterEntry } from './starterAccess';
import { archiveStarter, confirmAndDeleteStarter } from './starterActions';
import { openStarterForm } from './starterNavigation';

export function listStarterMenuItems(
  services: Services,
  { t }: Localization,
  { starter, access }: StarterEntry,
): MenuItem[] {
  const items: (MenuItem | false)[] = [
    access === 'writable' && {
      title: t('common.edit'),
      subtitle: t('starters.manage.editHint'),
      icon: Pencil,
      onSelect: () => openStarterForm(starter.id),
    },
    access !== 'archived' && {
      title: t('starters.manage.planBake'),
      icon: CalendarClock,
      onSelect: () => openPlan({ starterId: starter.id }),
    },
    {
      title: t('pdf.export'),
      icon: FileText,
      onSelect: () => exportStarterPdf(services, starter.id),
    },
    { title: t('starters.score.helpTitle'), icon: Info, onSelect: showScoreHelp },
    access !== 'archived' && {
      title: t('starters.manage.archive'),
      subtitle: t('starters.manage.archiveHint'),
      icon: Archive,
      onSelect: () => archiveStarter(services, starter),
    },
    {
      title: t('starters.manage.delete'),
      icon: Trash,
      isDestructive: true,
      onSelect: () => confirmAndDeleteStarter(services, starter),
    },
  ];
  return items.filter((item) => item !== false);
}
