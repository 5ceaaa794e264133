import { createAsyncListeners } from '@/services/asyncListeners';
import type { WidgetPublication, Widgets } from '@/services/widgets';

export interface PreviewWidgets extends Widgets {
  /** Null before the first one. */
  lastPublication: WidgetPublication | null;
  /** Stands for the system setting that forbids the live countdown. */
  isLiveCountdownBlocked: boolean;
  requestRefresh: () => Promise<void>;
}

/** A browser has no widgets, so this keeps what was published. It starts as an iPhone. */
export function createPreviewWidgets(): PreviewWidgets {
  const refreshListeners = createAsyncListeners<void>();
  const widgets: PreviewWidgets = {
    platform: 'ios',
    lastPublication: null,
    isLiveCountdownBlocked: false,
    publish(publication) {
      widgets.lastPublication = publication;
      return Promise.resolve({ isLiveCountdownBlocked: widgets.isLiveCountdownBlocked });
    },
    onRefreshRequest: refreshListeners.add,
    requestRefresh: refreshListeners.emit,
    requestPin: () => Promise.resolve(false),
  };
  return widgets;
}
