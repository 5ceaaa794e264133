import { copyFile, mkdir } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  withDangerousMod,
  withEntitlementsPlist,
  withPlugins,
  withProjectBuildGradle,
  type ConfigPlugin,
} from 'expo/config-plugins';

const ICON_SOURCE = 'assets/notification-icon.png';
const ICON_DESTINATION = 'app/src/main/res/drawable-xxxhdpi/notification_icon.png';

// Notifee ships its Android core in a Maven repository inside the npm package, and depends on
// version "+". Gradle asks every repository about such a version and fails when one is down, so
// this one is exclusive.
const NOTIFEE_REPOSITORY = `
allprojects {
  repositories {
    exclusiveContent {
      forRepository { maven { url "$rootDir/../node_modules/@notifee/react-native/android/libs" } }
      filter { includeGroup "app.notifee" }
    }
  }
}
`;

const withNotifeeRepository: ConfigPlugin = (config) =>
  withProjectBuildGradle(config, (gradleConfig) => {
    const { modResults } = gradleConfig;
    if (!modResults.contents.includes(NOTIFEE_REPOSITORY))
      modResults.contents += NOTIFEE_REPOSITORY;
    return gradleConfig;
  });

/** Android draws only the alpha channel of a small icon, so the opaque app icon would be a square. */
const withNotificationIcon: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (androidConfig) => {
      const { projectRoot, platformProjectRoot } = androidConfig.modRequest;
      const destination = path.join(platformProjectRoot, ICON_DESTINATION);
      await mkdir(path.dirname(destination), { recursive: true });
      await copyFile(path.join(projectRoot, ICON_SOURCE), destination);
      return androidConfig;
    },
  ]);

const withReminderPermissions: ConfigPlugin = (config) =>
  AndroidConfig.Permissions.withPermissions(config, [
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.SCHEDULE_EXACT_ALARM',
  ]);

/** Lets a reminder through a Focus mode. */
const withTimeSensitiveEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (iosConfig) => {
    iosConfig.modResults['com.apple.developer.usernotifications.time-sensitive'] = true;
    return iosConfig;
  });

export const withReminders: ConfigPlugin = (config) =>
  withPlugins(config, [
    withNotifeeRepository,
    withNotificationIcon,
    withReminderPermissions,
    withTimeSensitiveEntitlement,
  ]);
