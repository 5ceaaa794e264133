import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/theme';
import { borderWidth, spacing } from '@/theme/tokens';

import { Row } from '../layout';
import { ToastHost } from '../overlay/ToastHost';

export interface ScreenContentProps {
  /** Laid out in a row, fixed above the home bar or the keyboard. */
  footer?: ReactNode;
  /** A `ScrollBody` or a list. */
  children: ReactNode;
}

/** The part below the header of a stack screen or a sheet: content, toast and footer. */
export function ScreenContent({ footer, children }: ScreenContentProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <View style={styles.content}>
        {children}
        <ToastHost bottomInset={footer ? 0 : bottom} />
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <Row gap="md" style={[styles.footer, { paddingBottom: bottom + spacing.md }]}>
            {footer}
          </Row>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flex: 1 },
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: borderWidth.outline,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
