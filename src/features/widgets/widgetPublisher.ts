import { create } from 'zustand';

import { listRunningBakes } from '@/db/bakeRepository';
import { listRecentFeedings } from '@/db/feedingRepository';
import { listStarterEntries } from '@/features/starters/starterAccess';
import { getLocalization } from '@/i18n/localization';
import type { Database } from '@/services/database';
import type { Services } from '@/services/services';
import type { WidgetPublication } from '@/services/widgets';
import { getIsPro } from '@/state/entitlementStore';
import { getSettings } from '@/state/settingsStore';

import { describeLock } from './widgetContent';
import { buildWidgetTimeline, type WidgetSource } from './widgetTimeline';

/** Android shows one entry and schedules the next, and translating entries is most of a run. */
const MAX_ENTRY_COUNTS = { ios: Infinity, android: 2 };

/** Why the last publication did not show in full. The widget settings explain it. */
export const useWidgetStore = create<{ problem: 'blocked' | 'failed' | null }>(() => ({
  problem: null,
}));

export interface WidgetPublisher {
  /** It never rejects. Runs must not overlap. */
  publish: () => Promise<void>;
  /** True once the clock has passed the first entry of the last publication. */
  hasEntryEnded: () => boolean;
}

/** The oldest starter that the baker can feed. */
export function findWidgetStarter(database: Database): WidgetSource['starter'] {
  const starter = listStarterEntries(database).find(({ access }) => access === 'writable')?.starter;
  return starter ? { starter, feedings: listRecentFeedings(database, starter.id) } : null;
}

function buildPublication({ database, clock, widgets }: Services): WidgetPublication {
  const localization = getLocalization();
  const source = { bakes: listRunningBakes(database), starter: findWidgetStarter(database) };
  const maxEntryCount = MAX_ENTRY_COUNTS[widgets.platform];
  return {
    timeline: buildWidgetTimeline(localization, source, clock.getNow(), maxEntryCount),
    lockedContent: getIsPro() ? null : describeLock(localization),
    isLiveCountdownOn: getSettings().liveCountdownOn,
    language: localization.language,
    channelName: localization.t('widgets.liveCountdown.title'),
    staleHint: localization.t('widgets.staleHint'),
  };
}

export function createWidgetPublisher(services: Services): WidgetPublisher {
  let entryEndAt = Infinity;

  return {
    async publish() {
      entryEndAt = Infinity;
      try {
        const publication = buildPublication(services);
        entryEndAt = publication.timeline[1]?.at ?? Infinity;
        const { isLiveCountdownBlocked } = await services.widgets.publish(publication);
        useWidgetStore.setState({ problem: isLiveCountdownBlocked ? 'blocked' : null });
      } catch (error) {
        console.error('Publishing the widgets failed', error);
        useWidgetStore.setState({ problem: 'failed' });
      }
    },
    hasEntryEnded: () => services.clock.getNow() >= entryEndAt,
  };
}
