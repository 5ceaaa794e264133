import { IOSConfig, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

import { addWidgetResource, IOS_TARGET_NAME, type XcodeProject } from './widgetTarget';

/** Apple's reason code for user defaults that are shared within an App Group. */
const APP_GROUP_REASON = '1C8F.1';

/**
 * expo-widgets uses the App Group's UserDefaults and ships no privacy manifest. App Store Connect
 * checks the app and the extension separately (ITMS-91053), so both bundle the app's manifest, to
 * which `pod install` adds the reasons of the other libraries.
 */
export const withWidgetPrivacyManifest: ConfigPlugin = (config) => {
  config.ios = {
    ...config.ios,
    privacyManifests: {
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: [APP_GROUP_REASON],
        },
      ],
    },
  };
  return withXcodeProject(config, (iosConfig) => {
    const appDirectory = IOSConfig.XcodeUtils.getProjectName(iosConfig.modRequest.projectRoot);
    const filepath = `../${appDirectory}/PrivacyInfo.xcprivacy`;
    addWidgetResource(iosConfig.modResults as XcodeProject, IOS_TARGET_NAME, filepath);
    return iosConfig;
  });
};
