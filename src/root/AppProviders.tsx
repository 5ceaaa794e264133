import type { ReactNode } from 'react';

import type { Services } from '@/services/services';
import { ServicesProvider } from '@/services/ServicesProvider';
import { ThemeContext, useSelectedTheme } from '@/theme/theme';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  return (
    <ServicesProvider services={services}>
      <ThemeContext value={useSelectedTheme()}>{children}</ThemeContext>
    </ServicesProvider>
  );
}
