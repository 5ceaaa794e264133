import { createURL } from 'expo-linking';
import { createWidget, type WidgetTimelineEntry } from 'expo-widgets';

import { HomeWidgetLayout } from './HomeWidgetLayout';
import type { WidgetProps } from './iosLayoutProps';
import { createLiveActivityPublisher } from './iosLiveActivity';
import { LockScreenWidgetLayout } from './LockScreenWidgetLayout';
import {
  HOME_WIDGET_NAME,
  LOCK_SCREEN_WIDGET_NAME,
  type WidgetEntry,
  type Widgets,
} from '../../widgets';

function convertEntries(
  entries: WidgetEntry[],
  language: string,
): WidgetTimelineEntry<WidgetProps>[] {
  // @expo/ui ignores a locale outside `Locale.availableIdentifiers`, which have underscores.
  const localeIdentifier = language.replace('-', '_');
  return entries.map(({ at, content }) => ({
    date: new Date(at),
    props: { content, url: createURL(content.link), localeIdentifier },
  }));
}

export function createIosWidgets(): Widgets {
  const homeWidget = createWidget(HOME_WIDGET_NAME, HomeWidgetLayout);
  const lockScreenWidget = createWidget(LOCK_SCREEN_WIDGET_NAME, LockScreenWidgetLayout);
  const publishLiveActivity = createLiveActivityPublisher();

  return {
    platform: 'ios',
    async publish(publication) {
      const { timeline, lockedContent, language } = publication;
      const lockScreenEntries = lockedContent
        ? [{ at: timeline[0].at, content: lockedContent }]
        : timeline;
      homeWidget.updateTimeline(convertEntries(timeline, language));
      lockScreenWidget.updateTimeline(convertEntries(lockScreenEntries, language));
      return await publishLiveActivity(publication);
    },
    // WidgetKit advances the timeline by itself.
    onRefreshRequest: () => () => undefined,
    requestPin: () => Promise.resolve(false),
  };
}
