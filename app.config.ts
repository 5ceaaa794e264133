// Lets this file import the TypeScript plugins.
import 'tsx/cjs';

import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withPlugins } from 'expo/config-plugins';

import englishLocale from './assets/locales/en.json';
import { withBackupRules } from './plugins/withBackupRules';
import { withoutUnusedPermissions } from './plugins/withoutUnusedPermissions';
import { withReleaseSettings } from './plugins/withReleaseSettings';
import { withReminders } from './plugins/withReminders';
import { withWidgets } from './plugins/withWidgets';
import { darkColors, lightColors } from './src/theme/colors';

const config: ExpoConfig = {
  name: 'Ovenward',
  slug: 'ovenward',
  scheme: 'ovenward',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    en: './assets/locales/en.json',
    'zh-Hans': './assets/locales/zh-Hans.json',
    'zh-Hant': './assets/locales/zh-Hant.json',
  },
  ios: { supportsTablet: false, config: { usesNonExemptEncryption: false } },
  android: {
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: lightColors.highlight,
    },
  },
  plugins: [
    // iOS terminates an app at launch when it is built with Xcode 27 and lacks the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: ['en', 'zh-Hans', 'zh-Hant'] }],
    [
      'expo-image-picker',
      {
        // App Review rejects the plugin's generic default texts in Info.plist.
        cameraPermission: englishLocale.ios.NSCameraUsageDescription,
        photosPermission: englishLocale.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 200,
        backgroundColor: lightColors.background,
        dark: { backgroundColor: darkColors.background },
      },
    ],
  ],
};

export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  // `withPlugins` needs the project root. The release settings come first, because they set the
  // application ids that the other plugins read.
  return withPlugins({ ...config, _internal: { projectRoot } }, [
    withReleaseSettings,
    withReminders,
    withWidgets,
    withBackupRules,
    withoutUnusedPermissions,
  ]);
}
