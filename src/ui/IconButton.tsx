import type { ReactNode } from 'react';

import { createThemedStyles } from '@/theme/theme';
import { borderWidth, radius, shadowOffset } from '@/theme/tokens';

import { Icon, type Glyph } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'shadowOffset'> {
  icon: Glyph;
  variant?: 'outlined' | 'highlight' | 'plain';
}

export function IconButton({
  icon,
  variant = 'outlined',
  style,
  ...props
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const isHighlighted = variant === 'highlight';
  return (
    <Touchable
      shadowOffset={isHighlighted ? shadowOffset.button : undefined}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      <Icon icon={icon} color={isHighlighted ? 'onHighlight' : 'text'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, touchTarget }) => ({
  button: {
    width: touchTarget,
    height: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    borderWidth: borderWidth.outline,
    borderColor: colors.outline,
  },
  outlined: { borderColor: colors.controlOutline, backgroundColor: colors.surface },
  highlight: { backgroundColor: colors.highlight },
  plain: { borderWidth: 0 },
}));
