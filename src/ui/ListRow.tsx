import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { createThemedStyles } from '@/theme/theme';
import { borderWidth, radius, spacing, springs } from '@/theme/tokens';

import { Card } from './Card';
import { Icon, type Glyph } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SWITCH_TRAVEL = 20;

interface RowTextProps {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  isDestructive?: boolean;
}

function RowText({ title, subtitle, icon, isDestructive }: RowTextProps): ReactNode {
  const color = isDestructive ? 'danger' : 'text';
  return (
    <>
      {icon && <Icon icon={icon} color={color} />}
      <Column gap="none" fills>
        <Text isBold color={color}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </Column>
    </>
  );
}

interface ListRowProps extends RowTextProps {
  onPress: () => void;
  /** Replaces the chevron. */
  accessory?: ReactNode;
}

export function ListRow({ onPress, accessory, ...text }: ListRowProps): ReactNode {
  const label = text.subtitle === undefined ? text.title : `${text.title}, ${text.subtitle}`;
  return (
    <Touchable label={label} onPress={onPress} style={useStyles().row}>
      <RowText {...text} />
      {accessory === undefined ? <Icon icon={ChevronRight} color="textMuted" /> : accessory}
    </Touchable>
  );
}

interface SwitchRowProps extends RowTextProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...text }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? SWITCH_TRAVEL : 0, springs.quick) }],
  }));
  return (
    <Touchable
      label={text.title}
      accessibilityHint={text.subtitle}
      role="switch"
      aria-checked={isOn}
      haptic="selection"
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowText {...text} />
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
      </View>
    </Touchable>
  );
}

function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a divider between each two. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={useStyles().card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, buttonHeight }) => ({
  card: { gap: 0, paddingVertical: spacing.xs },
  row: {
    minHeight: buttonHeight + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  divider: { height: borderWidth.divider, backgroundColor: colors.divider },
  track: {
    width: 52,
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: borderWidth.outline,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  trackOn: { borderColor: colors.outline, backgroundColor: colors.secondary },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.border },
  thumbOn: { backgroundColor: colors.onFill },
}));
