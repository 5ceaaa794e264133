import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/tokens';

import { useHardwareBack } from '../useHardwareBack';
import { dismissAllDialogs, useDialogStore, type OpenDialog } from './dialog';
import { SheetPanel } from './SheetPanel';

function Dialog({
  title,
  content,
  isList,
  dismiss,
  isOnTop,
}: OpenDialog & { isOnTop: boolean }): ReactNode {
  const insets = useSafeAreaInsets();
  useHardwareBack(dismiss);

  return (
    <KeyboardAvoidingView behavior="padding" aria-hidden={!isOnTop} style={StyleSheet.absoluteFill}>
      <SheetPanel title={title} onRequestClose={dismiss} isFullHeight={isList}>
        {isList ? (
          content
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {content}
          </ScrollView>
        )}
      </SheetPanel>
    </KeyboardAvoidingView>
  );
}

/** Draws the open dialogs over `children` while their screen is focused. */
export function DialogHost({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const openDialogs = useDialogStore((state) => state.dialogs);
  const dialogs = isFocused ? openDialogs : [];

  // A dialog belongs to the screen that opened it: navigation, such as a deep link, dismisses it.
  useFocusEffect(useCallback(() => dismissAllDialogs, []));

  return (
    <View style={styles.fill}>
      <View collapsable={false} aria-hidden={dialogs.length > 0} style={styles.fill}>
        {children}
      </View>
      {dialogs.map((dialog, index) => (
        <Dialog
          key={`${index}:${dialog.title}`}
          {...dialog}
          isOnTop={index === dialogs.length - 1}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
});
