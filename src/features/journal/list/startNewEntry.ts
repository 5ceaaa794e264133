import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';

import { listUnloggedBakes } from '@/db/bakeLogRepository';
import { getFinishAt } from '@/domain/bakes/bakeTimes';
import { getLocalization } from '@/i18n/localization';
import type { Services } from '@/services/services';
import { showMenu } from '@/ui/overlay/prompts';

import { openLogBake } from '../journalNavigation';

const MAX_OFFERED_BAKE_COUNT = 8;

/** Opens Log bake, after asking which bake it is for when some finished ones have no entry. */
export function startNewEntry({ clock, database }: Services): void {
  const { t, formatDayTime } = getLocalization();
  const bakeItems = listUnloggedBakes(database, MAX_OFFERED_BAKE_COUNT).map((bake) => ({
    title: bake.recipe.title,
    subtitle: formatDayTime(getFinishAt(bake), clock.getNow()),
    icon: NotebookPen,
    onSelect: () => openLogBake({ bakeId: bake.id }),
  }));
  if (bakeItems.length === 0) {
    openLogBake();
    return;
  }
  showMenu(t('journal.pending.chooseBake'), [
    ...bakeItems,
    {
      title: t('journal.pending.otherBake'),
      subtitle: t('journal.pending.otherBakeHint'),
      icon: Plus,
      onSelect: () => openLogBake(),
    },
  ]);
}
