import '@expo/metro-runtime';

import { Platform } from 'react-native';

// Each entry is evaluated only on its platform: the device libraries throw on import in a browser.
// The calls are synchronous, because background handlers must register during bundle evaluation.
/* eslint-disable @typescript-eslint/no-require-imports */
if (Platform.OS === 'web') {
  require('./launchParameters');
  require('./previewEntry');
} else {
  require('./phoneEntry');
}
