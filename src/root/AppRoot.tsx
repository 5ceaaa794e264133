import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { Services } from '@/services/services';

import { AppProviders } from './AppProviders';

const routes = require.context('../../app', true, /\.tsx$/);

/** Call `startApp(services)` before rendering it. */
export function AppRoot({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
