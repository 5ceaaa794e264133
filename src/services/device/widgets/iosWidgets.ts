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
  languageTag: string,
): WidgetTimelineEntry<WidgetProps>[] {
  return entries.map(({ at, content }) => ({
    date: new Date(at),
    props: { content, url: createURL(content.link), languageTag },
  }));
}

export function createIosWidgets(): Widgets {
  const homeWidget = createWidget(HOME_WIDGET_NAME, HomeWidgetLayout);
  const lockScreenWidget = createWidget(LOCK_SCREEN_WIDGET_NAME, LockScreenWidgetLayout);
  const publishLiveActivity = createLiveActivityPublisher();

  return {
    platform: 'ios',
    async publish(publication) {
      const { timeline, lockedContent, languageTag } = publication;
      const lockScreenEntries = lockedContent
        ? [{ at: timeline[0].at, content: lockedContent }]
        : timeline;
      homeWidget.updateTimeline(convertEntries(timeline, languageTag));
      lockScreenWidget.updateTimeline(convertEntries(lockScreenEntries, languageTag));
      return await publishLiveActivity(publication);
    },
    // WidgetKit advances the timeline by itself.
    onRefreshRequest: () => () => undefined,
    requestPin: () => Promise.resolve(false),
  };
}
