import { listRunningBakes } from '@/db/bakeRepository';
import { listRecentFeedings } from '@/db/feedingRepository';
import type { Bake } from '@/domain/bakes/bake';
import { listUpcomingEvents } from '@/domain/bakes/bakeEvents';
import type { Feeding } from '@/domain/starters/feeding';
import type { Starter } from '@/domain/starters/starter';
import { listUpcomingStarterEvents } from '@/domain/starters/starterEvents';
import { getEventInstruction } from '@/features/bakes/stepInstructions';
import { getEventTitle } from '@/features/bakes/stepTitles';
import { listStarterEntries } from '@/features/starters/starterAccess';
import type { Localization } from '@/i18n/localization';
import type { Database } from '@/services/database';
import type { ReminderDetails } from '@/services/reminders';

import { getBakeLink, getStarterLink } from './links';

export interface Reminder {
  /** The id of a `BakeEvent` or a `StarterEvent`. */
  eventId: string;
  at: number;
  /** Deferred, because most reminders of many bakes fall beyond the pending limit. */
  buildContent: () => { title: string; details: ReminderDetails };
}

function listBakeReminders(localization: Localization, bake: Bake, since: number): Reminder[] {
  const { t } = localization;
  return listUpcomingEvents(bake, since).map((event) => ({
    eventId: event.id,
    at: event.at,
    buildContent: () => ({
      title: `${getEventTitle(localization, bake, event)} · ${bake.recipe.title}`,
      details: {
        body: getEventInstruction(localization, bake, event),
        link: getBakeLink(bake.id),
        actions: [
          { id: 'done', label: t('common.done') },
          { id: 'delay', label: t('bakes.action.delay') },
        ],
        channelName: t('reminders.title'),
      },
    }),
  }));
}

function listStarterReminders(
  { t }: Localization,
  starter: Starter,
  feedings: Feeding[],
  since: number,
): Reminder[] {
  return listUpcomingStarterEvents(starter, feedings, since).map(({ id, type, at }) => ({
    eventId: id,
    at,
    buildContent: () => ({
      title: t(`reminders.starter.${type}.title`, { name: starter.name }),
      details: {
        body: t(`reminders.starter.${type}.body`),
        link: getStarterLink(starter.id),
        actions: [],
        channelName: t('reminders.title'),
      },
    }),
  }));
}

/** Every reminder that the database implies after `since`, soonest first. */
export function listReminders(
  database: Database,
  localization: Localization,
  since: number,
): Reminder[] {
  const bakeReminders = listRunningBakes(database).flatMap((bake) =>
    listBakeReminders(localization, bake, since),
  );
  // A read-only starter can be neither fed nor have its reminders switched off.
  const starterReminders = listStarterEntries(database)
    .filter(({ access }) => access === 'writable')
    .flatMap(({ starter }) =>
      listStarterReminders(localization, starter, listRecentFeedings(database, starter.id), since),
    );
  return [...bakeReminders, ...starterReminders].sort((first, second) => first.at - second.at);
}
