import { useFocusEffect } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useCallback, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { getBakeFocus, type BakeFocus } from '@/domain/bakes/bakeFocus';
import { useLocalization } from '@/i18n/localization';
import { useServices } from '@/services/ServicesProvider';
import { spacing } from '@/theme/tokens';
import { Card } from '@/ui/Card';
import { IconButton } from '@/ui/IconButton';
import { Column } from '@/ui/layout';
import { MethodList } from '@/ui/MethodList';
import { showDialog } from '@/ui/overlay/dialog';
import { useBodyPadding } from '@/ui/screen/ScrollBody';
import { StackScreen } from '@/ui/screen/StackScreen';
import { Text } from '@/ui/Text';
import { useIsNarrow } from '@/ui/useIsNarrow';

import { BakeButtons } from './BakeButtons';
import { BakeScreen } from './BakeScreen';
import { FocusIllustration } from './FocusIllustration';
import {
  formatNextEvents,
  getFocusInstruction,
  getFocusTitle,
  getFocusTone,
} from './focusPresentation';
import { FocusTimer } from './FocusTimer';
import { PhaseProgress } from './PhaseProgress';
import { useNowForBakes, useStoredBake } from './useBakes';

const ILLUSTRATION_HEIGHT_RATIO = 0.14;

/** A longer instruction is set smaller, so that it can be read without scrolling. */
const MAX_TITLE_INSTRUCTION_LENGTHS = { narrow: 90, regular: 150 };
// A Chinese character is about as wide as two Latin letters.
const CHINESE_CHARACTER_WIDTH = 2;

function MethodButton({ method }: { method: string }): ReactNode {
  const title = useLocalization().t('bakes.section.method');
  if (method === '') return null;
  return (
    <IconButton
      icon={BookOpen}
      label={title}
      onPress={() => void showDialog(title, () => <MethodList method={method} />)}
    />
  );
}

function FullScreenStep({ focus, now }: { focus: BakeFocus; now: number }): ReactNode {
  const localization = useLocalization();
  const { system } = useServices();
  const { height } = useWindowDimensions();
  const isNarrow = useIsNarrow();
  const { t } = localization;
  const nextEvent = formatNextEvents(localization, focus, now, 1);
  const instruction = getFocusInstruction(localization, focus);
  const characterWidth = localization.language === 'en' ? 1 : CHINESE_CHARACTER_WIDTH;
  const isInstructionLong =
    instruction.length * characterWidth >
    MAX_TITLE_INSTRUCTION_LENGTHS[isNarrow ? 'narrow' : 'regular'];
  useFocusEffect(useCallback(() => system.keepScreenOn(), [system]));
  return (
    <StackScreen
      title={focus.bake.recipe.title}
      overline={t('bakes.action.kitchenMode')}
      actions={<MethodButton method={focus.bake.recipe.method} />}
      footer={
        <Column fills>
          <BakeButtons focus={focus} mainVariant="primary" isLarge />
        </Column>
      }
    >
      <ScrollView contentContainerStyle={[useBodyPadding(), styles.content]}>
        <Card tone={getFocusTone(focus)} style={styles.card}>
          <Column gap="xs" align="center">
            {!isNarrow && !isInstructionLong && (
              <FocusIllustration focus={focus} size={height * ILLUSTRATION_HEIGHT_RATIO} />
            )}
            <Text role="heading" variant="display" maxFontSizeMultiplier={1} align="center">
              {getFocusTitle(localization, focus)}
            </Text>
          </Column>
          <FocusTimer focus={focus} size="large" align="center" />
          <Text
            variant={isInstructionLong ? 'heading' : 'title'}
            align={isInstructionLong ? 'left' : 'center'}
            maxFontSizeMultiplier={1.25}
          >
            {instruction}
          </Text>
          <Column gap="sm">
            <PhaseProgress focus={focus} />
            {nextEvent !== '' && (
              <Text variant="bodyLarge" isBold align="center" maxFontSizeMultiplier={1.3}>
                {t('bakes.status.next')} · {nextEvent}
              </Text>
            )}
          </Column>
        </Card>
      </ScrollView>
    </StackScreen>
  );
}

/** Kitchen mode. A bake that is not running shows its detail instead. */
export function FullScreenStepScreen({ bakeId }: { bakeId: string }): ReactNode {
  const storedBake = useStoredBake(bakeId);
  const now = useNowForBakes(storedBake ? [storedBake] : []);
  const focus = storedBake && getBakeFocus(storedBake, now);
  return focus ? <FullScreenStep focus={focus} now={now} /> : <BakeScreen bakeId={bakeId} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.lg },
  card: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.lg },
});
