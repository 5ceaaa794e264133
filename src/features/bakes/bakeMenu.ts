import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import CircleX from 'lucide-react-native/icons/circle-x';
import FileText from 'lucide-react-native/icons/file-text';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Thermometer from 'lucide-react-native/icons/thermometer';

import type { Bake } from '@/domain/bakes/bake';
import type { BakeFocus } from '@/domain/bakes/bakeFocus';
import { canSkipStep } from '@/domain/bakes/endStep';
import { canUpdateRoomTemperature } from '@/domain/bakes/updateRoomTemperature';
import { exportBakePdf } from '@/features/pdf/exportPdf';
import type { Localization } from '@/i18n/localization';
import type { Services } from '@/services/services';
import type { MenuItem } from '@/ui/overlay/prompts';

import {
  runCancel,
  runChangeTime,
  runSkip,
  runStartNow,
  runUpdateRoomTemperature,
} from './bakeCommands';
import { openFullScreenStep } from './bakeNavigation';
import { getStepTitle } from './stepTitles';

export function listBakeMenuItems(
  services: Services,
  localization: Localization,
  { bake, step, completableStep }: BakeFocus,
): MenuItem[] {
  const { t, formatQuantity } = localization;
  const items: MenuItem[] = [
    {
      title: t('bakes.action.kitchenMode'),
      subtitle: t('bakes.action.kitchenModeHint'),
      icon: ChefHat,
      onSelect: () => openFullScreenStep(bake.id),
    },
  ];
  if (bake.status === 'planned') {
    items.push(
      {
        title: t('bakes.action.startNow'),
        icon: Play,
        onSelect: () => runStartNow(services, bake, step),
      },
      {
        title: t('bakes.action.changeTime'),
        icon: CalendarClock,
        onSelect: () => runChangeTime(services, bake),
      },
    );
  }
  if (canUpdateRoomTemperature(bake)) {
    items.push({
      title: t('bakes.temperature.title'),
      subtitle: t('bakes.temperature.subtitle', {
        temperature: formatQuantity('temperature', bake.roomTempC),
      }),
      icon: Thermometer,
      onSelect: () => runUpdateRoomTemperature(services, bake),
    });
  }
  if (completableStep && canSkipStep(bake, completableStep)) {
    items.push({
      title: t('bakes.action.skip'),
      subtitle: getStepTitle(localization, bake, completableStep),
      icon: SkipForward,
      onSelect: () => runSkip(services, bake, completableStep),
    });
  }
  items.push({
    title: t('bakes.action.cancel'),
    icon: CircleX,
    isDestructive: true,
    onSelect: () => runCancel(services, bake),
  });
  return items;
}

/** The menu of a bake that is finished or cancelled. */
export function listOutcomeMenuItems(
  services: Services,
  { t }: Localization,
  bake: Bake,
): MenuItem[] {
  if (bake.status !== 'done') return [];
  return [
    {
      title: t('pdf.export'),
      icon: FileText,
      onSelect: () => exportBakePdf(services, { bakeId: bake.id }),
    },
  ];
}
