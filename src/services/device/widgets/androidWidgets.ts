import {
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdate,
} from 'react-native-android-widget';

import { createAsyncListeners } from '../../asyncListeners';
import { HOME_WIDGET_NAME, type Widgets } from '../../widgets';
import { notifeeEvents } from '../notifeeSupport';
import { isCountdownTriggerEvent, publishCountdown } from './androidCountdown';
import { renderAndroidWidget, renderEmptyAndroidWidget } from './androidWidgetLayout';

export function createAndroidWidgets(): Widgets {
  const refreshListeners = createAsyncListeners<void>();
  let hasPublished = false;

  registerWidgetTaskHandler(async ({ widgetAction, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    // The publication that this causes draws every widget.
    await refreshListeners.emit();
    if (!hasPublished) renderWidget(renderEmptyAndroidWidget());
  });

  notifeeEvents.add(async (event) => {
    if (isCountdownTriggerEvent(event)) await refreshListeners.emit();
  });

  return {
    platform: 'android',
    async publish(publication) {
      const [{ content }] = publication.timeline;
      await requestWidgetUpdate({
        widgetName: HOME_WIDGET_NAME,
        renderWidget: (info) => renderAndroidWidget(content, info),
      });
      hasPublished = true;
      return publishCountdown(publication);
    },
    onRefreshRequest: refreshListeners.add,
    requestPin: () => requestPinWidget({ widgetName: HOME_WIDGET_NAME }),
  };
}
