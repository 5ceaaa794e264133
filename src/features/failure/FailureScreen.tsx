import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useLocalization } from '@/i18n/localization';
import { spacing } from '@/theme/tokens';
import { EmptyState } from '@/ui/EmptyState';
import { JarIllustration } from '@/ui/illustrations/JarIllustration';
import { ScreenBackground } from '@/ui/screen/ScreenBackground';
import { Text } from '@/ui/Text';

interface FailureScreenProps {
  title: string;
  message: string;
  error: Error;
  onRetry: () => void;
}

/** Depends on no navigator and no database, because either can be what failed. */
export function FailureScreen({ title, message, error, onRetry }: FailureScreenProps): ReactNode {
  const { t } = useLocalization();
  return (
    <ScreenBackground>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          illustration={<JarIllustration phase="feedingOverdue" size={132} />}
          title={title}
          message={message}
          primaryAction={{ label: t('common.tryAgain'), onPress: onRetry }}
        />
        <Text selectable variant="caption" color="textMuted" align="center" numberOfLines={4}>
          {error.message}
        </Text>
      </ScrollView>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.gutter },
});
