import { createURL } from 'expo-linking';
import { createLiveActivity, type LiveActivity } from 'expo-widgets';
import { AppState } from 'react-native';

import { HOUR_MS } from '@/domain/time';

import type { LiveActivityProps } from './iosLayoutProps';
import { LiveActivityLayout } from './LiveActivityLayout';
import type { PublicationResult, WidgetPublication } from '../../widgets';

/** iOS ends an activity after 8 hours. Replacing it at this age leaves 7 after each use of the app. */
const MAX_REUSE_AGE_MS = HOUR_MS;

/** The code of the error that `start` throws when Live Activities are off in the system settings. */
const DISABLED_ERROR_CODE = 'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED';

function isDisabledError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === DISABLED_ERROR_CODE;
}

async function endActivities(activities: LiveActivity<LiveActivityProps>[]): Promise<void> {
  await Promise.all(activities.map((activity) => activity.end('immediate')));
}

export function createLiveActivityPublisher(): (
  publication: WidgetPublication,
) => Promise<PublicationResult> {
  const factory = createLiveActivity<LiveActivityProps>('BakeActivity', LiveActivityLayout);
  // iOS reports neither the age nor the link of an activity, so one from an earlier launch is replaced.
  let started: { id: string; at: number; link: string } | null = null;

  return async function publishLiveActivity({ timeline, isLiveCountdownOn, staleHint }) {
    const [{ at: now, content }, nextEntry] = timeline;
    const activities = factory.getInstances();
    if (!isLiveCountdownOn || !content.isLive) {
      await endActivities(activities);
      return { isLiveCountdownBlocked: false };
    }

    const props = { content, staleContent: nextEntry?.content, staleHint };
    const staleDate = nextEntry && new Date(nextEntry.at);
    const canStart = AppState.currentState === 'active';
    const isReusable = started?.link === content.link && now - started.at < MAX_REUSE_AGE_MS;
    // In the background no activity can be replaced, so any is kept. Dismissing a reminder resumes
    // the app there.
    const reusedActivity = activities.find(
      (activity) => !canStart || (isReusable && activity.getId() === started?.id),
    );
    await endActivities(activities.filter((activity) => activity !== reusedActivity));
    await reusedActivity?.update(props, staleDate);
    // Without an activity to update, a publication in the background waits for the next foreground.
    if (reusedActivity || !canStart) return { isLiveCountdownBlocked: false };

    try {
      const id = factory.start(props, createURL(content.link), staleDate).getId();
      started = { id, at: now, link: content.link };
      return { isLiveCountdownBlocked: false };
    } catch (error) {
      if (isDisabledError(error)) return { isLiveCountdownBlocked: true };
      throw error;
    }
  };
}
