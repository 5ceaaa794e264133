import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type TextInputProps,
} from 'react-native';

import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { getMaxFontSizeMultiplier, type TextVariant } from '@/theme/typography';

import { useTextStyle } from '../Text';
import { useFieldStyles } from './Field';
import { useSelectionColors } from './useSelectionColors';

const MULTILINE_MIN_HEIGHT = 112;

export interface TextBoxProps extends Omit<TextInputProps, 'style'> {
  /** Read by screen readers. */
  label: string;
  variant?: TextVariant;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A bordered input without a visible label. Forms use `TextField` and `NumberField`. */
export function TextBox({
  label,
  variant = 'bodyLarge',
  isInvalid = false,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...props
}: TextBoxProps): ReactNode {
  const { colors } = useTheme();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  // iOS misaligns the text of a single-line input that has a line height.
  const { lineHeight, ...textStyle } = useTextStyle(variant, 'text');
  const maxFontSizeMultiplier = getMaxFontSizeMultiplier(variant);
  const minHeight =
    MULTILINE_MIN_HEIGHT * Math.min(useWindowDimensions().fontScale, maxFontSizeMultiplier);
  return (
    <View
      style={[fieldStyles.box, isFocused && fieldStyles.focused, isInvalid && fieldStyles.invalid]}
    >
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        {...useSelectionColors()}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          textStyle,
          styles.input,
          props.multiline && [styles.multiline, { lineHeight, minHeight }],
        ]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { paddingVertical: spacing.md, textAlignVertical: 'top' },
});
