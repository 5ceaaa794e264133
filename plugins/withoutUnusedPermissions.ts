import { AndroidConfig, type ConfigPlugin } from 'expo/config-plugins';

const UNUSED_PERMISSIONS = [
  // Expo's template, for the development overlay. The debug manifest declares it again.
  'SYSTEM_ALERT_WINDOW',
  // The file, image and picker libraries. The system's pickers need no permission.
  'READ_EXTERNAL_STORAGE',
  // expo-network, for the device's IP address.
  'ACCESS_WIFI_STATE',
  // Notifee and WorkManager, for features that the app does not call.
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_DATA_SYNC',
  'USE_FULL_SCREEN_INTENT',
];

/** Removes the Android permissions that the template and libraries' manifests would merge in. */
export const withoutUnusedPermissions: ConfigPlugin = (config) =>
  AndroidConfig.Permissions.withBlockedPermissions(
    config,
    UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  );
