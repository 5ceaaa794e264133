import { Platform, type TextInputProps } from 'react-native';

import { useTheme } from '@/theme/theme';

/** Android draws `selectionColor` behind the text as given, so there it needs transparency. */
export function useSelectionColors(): TextInputProps {
  const color = useTheme().colors.secondary;
  return Platform.OS === 'android'
    ? { selectionColor: `${color}55`, cursorColor: color, selectionHandleColor: color }
    : { selectionColor: color };
}
