import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalization } from '@/i18n/localization';
import { spacing } from '@/theme/tokens';

import { IconButton } from '../IconButton';
import { Column, Row } from '../layout';
import { DialogHost } from '../overlay/DialogHost';
import { showMenu, type MenuItem } from '../overlay/prompts';
import { Text } from '../Text';
import { useIsNarrow } from '../useIsNarrow';
import { navigateBack } from './navigateBack';
import { ScreenBackground } from './ScreenBackground';
import { ScreenContent, type ScreenContentProps } from './ScreenContent';

const MAX_TITLE_LENGTHS = { narrow: 12, regular: 24 };

interface StackScreenProps extends ScreenContentProps {
  title: string;
  /** A status line above the title. */
  overline?: string;
  /** Buttons at the top right, before the menu button. */
  actions?: ReactNode;
  menuItems?: MenuItem[];
}

/** A pushed screen with a back button. */
export function StackScreen({
  title,
  overline,
  actions,
  menuItems = [],
  ...content
}: StackScreenProps): ReactNode {
  const { t } = useLocalization();
  // The smaller variant shows more of a long title, and breaks no word beside the buttons.
  const maxLength = useIsNarrow() ? MAX_TITLE_LENGTHS.narrow : MAX_TITLE_LENGTHS.regular;
  const isTitleLong = title.length > maxLength;
  return (
    <DialogHost>
      <ScreenBackground>
        <Row gap="md" style={styles.header}>
          <IconButton icon={ChevronLeft} label={t('common.back')} onPress={navigateBack} />
          <Column gap="none" fills>
            {overline !== undefined && (
              <Text variant="label" color="textMuted" numberOfLines={2} maxFontSizeMultiplier={1.3}>
                {overline}
              </Text>
            )}
            <Text
              role="heading"
              variant={isTitleLong ? 'heading' : 'title'}
              numberOfLines={isTitleLong ? 3 : 2}
              maxFontSizeMultiplier={1.25}
            >
              {title}
            </Text>
          </Column>
          {actions}
          {menuItems.length > 0 && (
            <IconButton
              icon={Ellipsis}
              label={t('common.more')}
              onPress={() => showMenu(title, menuItems)}
            />
          )}
        </Row>
        <ScreenContent {...content} />
      </ScreenBackground>
    </DialogHost>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
