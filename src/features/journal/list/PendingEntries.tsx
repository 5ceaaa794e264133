import { startOfDay } from 'date-fns/startOfDay';
import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';

import { listBakeLogDrafts } from '@/db/bakeLogDraftRepository';
import { listUnloggedBakes } from '@/db/bakeLogRepository';
import { bakeLogs } from '@/db/tables/bakeLogs';
import { bakes } from '@/db/tables/bakes';
import { storedValues } from '@/db/tables/storedValues';
import { useDatabaseQuery } from '@/db/useDatabaseQuery';
import { getFinishAt } from '@/domain/bakes/bakeTimes';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { useLocalization } from '@/i18n/localization';
import { useNow } from '@/services/useClock';
import { ListCard, ListRow } from '@/ui/ListRow';

import { openLogBake } from '../journalNavigation';

const MAX_SUGGESTION_COUNT = 2;
// Older bakes are still offered by the add button.
const SUGGESTION_PERIOD_MS = 7 * DAY_MS;
// Bounds the query, with room for a bake that was left overdue for weeks.
const MAX_START_AGE_MS = 60 * DAY_MS;

/** Drafts that outlived their form, and recently finished bakes that have no entry yet. */
export function PendingEntries(): ReactNode {
  const { t, formatTimeAgo } = useLocalization();
  const now = useNow(MINUTE_MS);
  const drafts = useDatabaseQuery([storedValues], listBakeLogDrafts);
  const suggestedBakes = useDatabaseQuery(
    [bakes, bakeLogs],
    listUnloggedBakes,
    MAX_SUGGESTION_COUNT,
    startOfDay(now).getTime() - MAX_START_AGE_MS,
  )
    .filter((bake) => now - getFinishAt(bake) < SUGGESTION_PERIOD_MS)
    .filter((bake) => !drafts.some(({ values }) => values.bakeId === bake.id));

  if (drafts.length + suggestedBakes.length === 0) return null;
  return (
    <ListCard>
      {drafts.map(({ path, values }) => (
        <ListRow
          key={path}
          icon={PencilLine}
          title={values.title.trim() || t('journal.pending.untitled')}
          subtitle={t('journal.pending.draft')}
          onPress={() => router.navigate(path)}
        />
      ))}
      {suggestedBakes.map((bake) => (
        <ListRow
          key={bake.id}
          icon={NotebookPen}
          title={bake.recipe.title}
          subtitle={t('journal.pending.unlogged', {
            timeAgo: formatTimeAgo(getFinishAt(bake), now),
          })}
          onPress={() => openLogBake({ bakeId: bake.id })}
        />
      ))}
    </ListCard>
  );
}
