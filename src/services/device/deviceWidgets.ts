import { Platform } from 'react-native';

import type { Widgets } from '../widgets';
import type * as AndroidModule from './widgets/androidWidgets';
import type * as IosModule from './widgets/iosWidgets';

// Each library binds to its platform's native code on import, so only one module is evaluated. A
// release bundle omits the other. The calls are synchronous, because Android's task handler must
// register during bundle evaluation.
/* eslint-disable @typescript-eslint/no-require-imports */
export function createDeviceWidgets(): Widgets {
  if (Platform.OS === 'ios') {
    return (require('./widgets/iosWidgets') as typeof IosModule).createIosWidgets();
  } else {
    return (require('./widgets/androidWidgets') as typeof AndroidModule).createAndroidWidgets();
  }
}
