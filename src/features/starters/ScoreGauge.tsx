import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withSpring } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { StarterStatus } from '@/domain/starters/starterStatus';
import { useLocalization } from '@/i18n/localization';
import { lightColors } from '@/theme/colors';
import { springs } from '@/theme/tokens';
import { Text } from '@/ui/Text';

import { formatScoreSummary } from './starterText';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const WIDTH = 152;
const HEIGHT = 96;
const RADIUS = 67;
const ARC_LENGTH = Math.PI * RADIUS;
const ARC = {
  d: `M9 80a${RADIUS} ${RADIUS} 0 0 1 ${2 * RADIUS} 0`,
  strokeWidth: 16,
  strokeLinecap: 'round',
  fill: 'none',
} as const;

/** For a highlight card, which is yellow in both themes; the arc therefore keeps its light colours. */
export function ScoreGauge({ status }: { status: StarterStatus | null }): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const score = status?.health.score ?? 0;
  const animatedScore = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: ARC_LENGTH * (1 - animatedScore.get() / 100),
  }));

  useEffect(() => animatedScore.set(withSpring(score, springs.gentle)), [animatedScore, score]);

  const strengthLabel = status?.strength && t(`common.strength.${status.strength}`);
  const captionParts = status
    ? [strengthLabel, status.health.isEstimate && t('starters.score.estimate')]
    : [t('starters.score.none')];
  const isLow = status?.warnings.includes('lowScore');

  return (
    <View
      accessible
      role="img"
      aria-label={[formatScoreSummary(localization, status?.health ?? null), strengthLabel]
        .filter(Boolean)
        .join(', ')}
      style={styles.gauge}
    >
      <Svg width={WIDTH} height={HEIGHT} style={styles.arc}>
        <Path {...ARC} stroke={lightColors.ink} strokeOpacity={0.15} />
        {score > 0 && (
          <AnimatedPath
            {...ARC}
            stroke={isLow ? lightColors.primary : lightColors.secondary}
            strokeDasharray={[ARC_LENGTH, 2 * ARC_LENGTH]}
            animatedProps={animatedProps}
          />
        )}
      </Svg>
      <Text variant="numberLarge" maxFontSizeMultiplier={1}>
        {status ? score : '–'}
      </Text>
      <Text variant="caption" isBold align="center" maxFontSizeMultiplier={1.3}>
        {captionParts.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { width: WIDTH, alignItems: 'center', paddingTop: 42 },
  arc: { position: 'absolute', top: 0 },
});
