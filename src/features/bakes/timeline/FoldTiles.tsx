import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Bake, Step } from '@/domain/bakes/bake';
import { getEffectiveStartAt, isPhase, isStepOpen } from '@/domain/bakes/steps';
import { useLocalization } from '@/i18n/localization';
import { createThemedStyles } from '@/theme/theme';
import { borderWidth, radius, spacing } from '@/theme/tokens';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import { getStepTitle } from '../stepTitles';

const FOREGROUNDS = {
  pending: 'text',
  next: 'onHighlight',
  current: 'onFill',
  done: 'onFill',
  skipped: 'textMuted',
  warning: 'primaryText',
} as const;

type TileState = keyof typeof FOREGROUNDS;

/** The row's own time gives the day period, and a tile has no room for it. */
function removeDayPeriod(time: string): string {
  return /\d+[:.]\d+/.exec(time)?.[0] ?? time;
}

interface FoldTileProps {
  bake: Bake;
  fold: Step;
  number: number;
  state: TileState;
  onPress?: (fold: Step) => void;
}

function FoldTile({ bake, fold, number, state, onPress }: FoldTileProps): ReactNode {
  const localization = useLocalization();
  const styles = useStyles();
  const { t, formatTime } = localization;
  const time = formatTime(getEffectiveStartAt(fold));
  const stateText = fold.state === 'pending' ? null : t(`bakes.timeline.${fold.state}`);
  const label = [getStepTitle(localization, bake, fold), time, stateText]
    .filter(Boolean)
    .join(', ');
  const color = FOREGROUNDS[state];
  const style = [styles.tile, styles[state]];
  const content = (
    <>
      <View style={styles.heading}>
        {state === 'done' ? (
          <Icon icon={Check} size={14} color={color} />
        ) : (
          <Text variant="caption" color={color} maxFontSizeMultiplier={1.2}>
            {t('bakes.timeline.foldNumber', { number })}
          </Text>
        )}
      </View>
      <Text
        variant="caption"
        isBold
        color={color}
        maxFontSizeMultiplier={1.2}
        style={state === 'skipped' && styles.struck}
      >
        {removeDayPeriod(time)}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable label={label} onPress={() => onPress(fold)} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={style}>
      {content}
    </View>
  );
}

interface FoldTilesProps {
  bake: Bake;
  isBulkCurrent: boolean;
  hasWarning: (fold: Step) => boolean;
  onPress?: (fold: Step) => void;
}

export function FoldTiles({ bake, isBulkCurrent, hasWarning, onPress }: FoldTilesProps): ReactNode {
  const folds = bake.steps.filter((step) => !isPhase(step));
  const nextFold = isBulkCurrent ? folds.find(isStepOpen) : undefined;

  function getTileState(fold: Step): TileState {
    if (fold.state !== 'pending') return fold.state;
    if (hasWarning(fold)) return 'warning';
    return fold === nextFold ? 'next' : 'pending';
  }

  return (
    <Row gap="xs" wraps style={{ alignSelf: 'stretch' }}>
      {folds.map((fold, index) => (
        <FoldTile
          key={fold.id}
          bake={bake}
          fold={fold}
          number={index + 1}
          state={getTileState(fold)}
          onPress={onPress}
        />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, touchTarget }) => ({
  tile: {
    flexGrow: 1,
    minWidth: touchTarget + 2,
    maxWidth: touchTarget + 18,
    minHeight: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs / 2,
    borderRadius: radius.field - 2,
    borderWidth: borderWidth.divider,
    borderColor: 'transparent',
  },
  heading: { minHeight: 18, justifyContent: 'center' },
  pending: { backgroundColor: colors.surface, borderColor: colors.divider },
  next: { backgroundColor: colors.highlight },
  current: { backgroundColor: colors.primary },
  done: { backgroundColor: colors.secondary },
  skipped: { backgroundColor: colors.inset },
  warning: { backgroundColor: colors.primaryTint },
  struck: { textDecorationLine: 'line-through' },
}));
