import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme/theme';

/** Fills the screen and keeps `children` below the status bar. */
export function ScreenBackground({ children }: { children: ReactNode }): ReactNode {
  const backgroundColor = useTheme().colors.background;
  return (
    <View style={{ flex: 1, backgroundColor, paddingTop: useSafeAreaInsets().top }}>
      {children}
    </View>
  );
}
