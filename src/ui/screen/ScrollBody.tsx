import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

// Space between the caret and the footer, for the rest of the field and its error message.
const FIELD_CLEARANCE = 84;

/** The padding of a screen's scrolling content. Pass it to a list as `contentContainerStyle`. */
export function useBodyPadding(): ViewStyle {
  return {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: useSafeAreaInsets().bottom + spacing.gutter,
  };
}

type ScrollBodyProps = Pick<
  ComponentProps<typeof KeyboardAwareScrollView>,
  'ref' | 'onScroll' | 'children'
>;

/** A screen's scrolling content. It keeps the focused field above the keyboard and the footer. */
export function ScrollBody(props: ScrollBodyProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={useTheme().buttonHeight + FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      style={styles.scrollView}
      contentContainerStyle={[styles.content, useBodyPadding()]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ scrollView: { flex: 1 }, content: { gap: spacing.md } });
