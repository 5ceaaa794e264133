import type { DateTimePicker, InlinePickerProps } from '@/services/dateTimePicker';
import { useTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { fonts } from '@/theme/typography';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { ReactNode } from 'react';

const INPUT_FORMATS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  time: { type: 'time', pattern: 'HH:mm' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

function BrowserPicker({ mode, value, onChange }: InlinePickerProps): ReactNode {
  const { colors, isDark } = useTheme();
  const { type, pattern } = INPUT_FORMATS[mode];
  return (
    <input
      aria-label="Date and time"
      type={type}
      defaultValue={format(value, pattern)}
      onChange={({ target }) => {
        if (target.value !== '') onChange(parse(target.value, pattern, value).getTime());
      }}
      style={{
        padding: spacing.lg,
        font: `18px ${fonts.number}`,
        color: colors.text,
        background: colors.surface,
        border: `1.5px solid ${colors.border}`,
        borderRadius: radius.field,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}

export function createPreviewDateTimePicker(): DateTimePicker {
  return { presentation: 'inline', Picker: BrowserPicker };
}
