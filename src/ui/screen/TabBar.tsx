import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';

import { Icon, type Glyph } from '../Icon';
import { SlidingIndicator } from '../SlidingIndicator';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const PILL_HEIGHT = 32;

interface TabBarProps {
  tabs: { label: string; icon: Glyph; onPress: () => void }[];
  selectedIndex: number;
}

export function TabBar({ tabs, selectedIndex }: TabBarProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom - spacing.xs, spacing.sm);
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <View role="tablist" style={styles.tabs}>
        <SlidingIndicator selectedIndex={selectedIndex} itemCount={tabs.length}>
          <View style={styles.pill} />
        </SlidingIndicator>
        {tabs.map(({ label, icon, onPress }, index) => {
          const isSelected = index === selectedIndex;
          return (
            <Touchable
              key={label}
              label={label}
              role="tab"
              aria-selected={isSelected}
              haptic="selection"
              onPress={onPress}
              style={styles.tab}
            >
              <View style={styles.icon}>
                <Icon icon={icon} color={isSelected ? 'onHighlight' : 'onTabBar'} />
              </View>
              <Text
                variant="caption"
                isBold
                maxFontSizeMultiplier={1.2}
                color={isSelected ? 'highlight' : 'onTabBar'}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, buttonHeight }) => ({
  bar: {
    paddingTop: 10,
    paddingHorizontal: spacing.md,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.tabBar,
  },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, minHeight: buttonHeight, alignItems: 'center', gap: 2 },
  icon: { height: PILL_HEIGHT, justifyContent: 'center' },
  pill: {
    alignSelf: 'center',
    width: 52,
    height: PILL_HEIGHT,
    borderRadius: radius.pill,
    backgroundColor: colors.highlight,
  },
}));
