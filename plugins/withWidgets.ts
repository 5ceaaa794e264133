import { withEntitlementsPlist, withPlugins, type ConfigPlugin } from 'expo/config-plugins';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { IOS_TARGET_NAME } from './widgetTarget';
import { withWidgetGalleryText } from './withWidgetGalleryText';
import { withWidgetPrivacyManifest } from './withWidgetPrivacyManifest';
import { widgets as text } from '../src/i18n/en/widgets';
import { HOME_WIDGET_NAME, LOCK_SCREEN_WIDGET_NAME } from '../src/services/widgets';

const IOS_WIDGETS = [
  {
    name: HOME_WIDGET_NAME,
    displayName: text.gallery.name,
    description: text.gallery.home,
    ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
  },
  {
    name: LOCK_SCREEN_WIDGET_NAME,
    displayName: text.gallery.name,
    description: text.gallery.lockScreen,
    ios: { supportedFamilies: ['accessoryCircular', 'accessoryRectangular', 'accessoryInline'] },
  },
];

const ANDROID_OPTIONS: WithAndroidWidgetsParams = {
  widgets: [
    {
      name: HOME_WIDGET_NAME,
      label: '@string/widget_name',
      description: '@string/widget_description',
      minWidth: '110dp',
      minHeight: '110dp',
      targetCellWidth: 2,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      // The shortest period that Android allows. It matters only while notifications are off.
      updatePeriodMillis: 30 * 60 * 1000,
    },
  ],
};

/** expo-widgets adds the push entitlement even with push notifications disabled. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (iosConfig) => {
    delete iosConfig.modResults['aps-environment'];
    return iosConfig;
  });

export const withWidgets: ConfigPlugin = (config) => {
  const bundleId = config.ios?.bundleIdentifier;
  if (bundleId === undefined)
    throw new Error('withWidgets requires ios.bundleIdentifier to be set');
  const iosOptions = {
    bundleIdentifier: `${bundleId}.${IOS_TARGET_NAME}`,
    groupIdentifier: `group.${bundleId}`,
    widgets: IOS_WIDGETS,
  };
  // Mods run in reverse order, so the first three edit the output of expo-widgets.
  return withPlugins(config, [
    withoutPushEntitlement,
    withWidgetGalleryText,
    withWidgetPrivacyManifest,
    ['expo-widgets', iosOptions],
    ['react-native-android-widget', ANDROID_OPTIONS],
  ]);
};
