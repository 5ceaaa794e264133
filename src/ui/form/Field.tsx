import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { createThemedStyles } from '@/theme/theme';
import { borderWidth, radius, spacing } from '@/theme/tokens';

import { Column } from '../layout';
import { Text, type TextProps } from '../Text';

export function FieldError({
  message,
  align,
}: {
  message: string | null;
  align?: TextProps['align'];
}): ReactNode {
  // iOS has no live regions.
  useEffect(() => {
    if (message !== null && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (message === null) return null;
  return (
    <Text role="alert" aria-live="polite" variant="caption" isBold color="danger" align={align}>
      {message}
    </Text>
  );
}

interface FieldProps {
  label: string;
  error?: string | null;
  children: ReactNode;
}

/** A label above a control, and its error below. */
export function Field({ label, error = null, children }: FieldProps): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
    </Column>
  );
}

export const useFieldStyles = createThemedStyles(({ colors, buttonHeight }) => ({
  box: {
    minHeight: buttonHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radius.field,
    borderWidth: borderWidth.field,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.secondary, boxShadow: `0px 0px 0px 1px ${colors.secondary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0px 0px 0px 1px ${colors.danger}` },
}));
