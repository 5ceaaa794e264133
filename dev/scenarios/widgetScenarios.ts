import type { Scenario } from './scenario';

export const widgetScenarios: Record<string, Scenario> = {
  'android-widgets': ({ widgets }) => {
    widgets.platform = 'android';
  },
  'live-countdown-blocked': ({ widgets }) => {
    widgets.isLiveCountdownBlocked = true;
  },
};
