import { AppProviders } from '@/root/AppProviders';
import { AppRoot } from '@/root/AppRoot';
import { createThemedStyles } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { use, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { PreviewServices } from './devServices';
import { DevMenu } from './menu/DevMenu';
import { NotificationPanel } from './menu/NotificationPanel';
import { createPreviewSections } from './menu/previewSections';

const MIN_WIDTH_WITH_MENU = 760;

/** In a wide window, frames the app as a phone beside the dev menu. A narrow one has the app alone. */
function PreviewPage({ services }: { services: PreviewServices }): ReactNode {
  const styles = useStyles();
  const hasMenu = useWindowDimensions().width >= MIN_WIDTH_WITH_MENU;
  return (
    <View style={[styles.page, hasMenu && styles.pageWithMenu]}>
      <View style={hasMenu ? styles.phoneFrame : styles.fullWindow}>
        <AppRoot services={services} />
      </View>
      {hasMenu && (
        <DevMenu sections={createPreviewSections(services)}>
          <NotificationPanel services={services} />
        </DevMenu>
      )}
    </View>
  );
}

export function PreviewRoot({ startup }: { startup: Promise<PreviewServices> }): ReactNode {
  const services = use(startup);
  return (
    <AppProviders services={services}>
      <PreviewPage services={services} />
    </AppProviders>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.inset },
  pageWithMenu: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
    padding: spacing.md,
  },
  fullWindow: { flex: 1 },
  phoneFrame: {
    width: 402,
    height: '100%',
    maxHeight: 856,
    overflow: 'hidden',
    borderWidth: 6,
    borderRadius: radius.sheet,
    borderColor: colors.outline,
  },
}));
