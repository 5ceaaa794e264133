import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import SettingsIcon from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';

import { useLocalization } from '@/i18n/localization';
import { spacing } from '@/theme/tokens';

import { IconButton } from '../IconButton';
import { Column, Row } from '../layout';
import { ToastHost } from '../overlay/ToastHost';
import { Text } from '../Text';
import { ScreenBackground } from './ScreenBackground';

/** The frame of a tab. `children` is a `ScrollBody` or a list that starts with a `TabHeader`. */
export function TabScreen({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScreenBackground>
      {children}
      <ToastHost />
    </ScreenBackground>
  );
}

interface TabHeaderProps {
  title: string;
  /** A status line above the title. */
  overline: string;
  addAction?: { label: string; onPress: () => void };
}

export function TabHeader({ title, overline, addAction }: TabHeaderProps): ReactNode {
  const { t } = useLocalization();
  return (
    <Row gap="md" style={{ paddingTop: spacing.xs }}>
      <Column gap="none" fills>
        <Text variant="label" color="textMuted" maxFontSizeMultiplier={1.3}>
          {overline}
        </Text>
        <Text role="heading" variant="display" maxFontSizeMultiplier={1}>
          {title}
        </Text>
      </Column>
      {addAction && <IconButton icon={Plus} variant="highlight" {...addAction} />}
      <IconButton
        icon={SettingsIcon}
        label={t('common.settings')}
        onPress={() => router.navigate('/settings')}
      />
    </Row>
  );
}
