import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useLocalization } from '@/i18n/localization';
import { createThemedStyles, useTheme } from '@/theme/theme';

import { STAR_BOX, STAR_PATH } from './illustrations/starShape';
import { Row } from './layout';
import { Touchable } from './Touchable';

const RATINGS = [1, 2, 3, 4, 5];
const INPUT_STAR_SIZE = 34;

export function describeRating(t: TFunction, label: string, rating: number | null): string {
  return rating === null
    ? t('journal.rating.missing', { label })
    : t('journal.rating.value', { label, rating });
}

function createStarsPath(filledFlags: boolean[], isFilled: boolean): string {
  return filledFlags
    .map((flag, index) => (flag === isFilled ? `M${index * STAR_BOX} 0${STAR_PATH}` : ''))
    .join('');
}

/** Two paths for the whole row, because a list shows dozens of rows. */
function Stars({ filledFlags, size }: { filledFlags: boolean[]; size: number }): ReactNode {
  const { colors, isDark } = useTheme();
  const filledStroke = isDark ? colors.highlight : colors.ink;
  return (
    <Svg
      width={size * filledFlags.length}
      height={size}
      viewBox={`0 0 ${STAR_BOX * filledFlags.length} ${STAR_BOX}`}
      strokeWidth={1.6}
      strokeLinejoin="round"
    >
      <Path d={createStarsPath(filledFlags, true)} fill={colors.highlight} stroke={filledStroke} />
      <Path d={createStarsPath(filledFlags, false)} fill="none" stroke={colors.border} />
    </Svg>
  );
}

interface RatingProps {
  /** What is rated. */
  label: string;
  rating: number | null;
}

export function StarRating({
  label,
  rating,
  size = 18,
}: RatingProps & { size?: number }): ReactNode {
  const { t } = useLocalization();
  return (
    <View accessible role="img" aria-label={describeRating(t, label, rating)}>
      <Stars filledFlags={RATINGS.map((value) => value <= (rating ?? 0))} size={size} />
    </View>
  );
}

/** A tap on the current rating clears it. */
export function StarRatingInput({
  label,
  rating,
  onChange,
}: RatingProps & { onChange: (rating: number | null) => void }): ReactNode {
  const { t } = useLocalization();
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} gap="none">
      {RATINGS.map((value) => (
        <Touchable
          key={value}
          role="radio"
          label={describeRating(t, label, value)}
          aria-checked={value === rating}
          haptic="selection"
          onPress={() => onChange(value === rating ? null : value)}
          style={styles.star}
        >
          <Stars filledFlags={[value <= (rating ?? 0)]} size={INPUT_STAR_SIZE} />
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ touchTarget }) => ({
  star: { flex: 1, minHeight: touchTarget, alignItems: 'center', justifyContent: 'center' },
}));
