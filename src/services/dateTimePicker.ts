import type { ComponentType } from 'react';

/** Instants are epoch milliseconds. */
export interface DateTimeRequest {
  mode: 'date' | 'time' | 'datetime';
  value: number;
  min?: number;
  max?: number;
  languageTag: string;
  uses24HourClock: boolean;
}

export type InlinePickerProps = DateTimeRequest & { onChange: (value: number) => void };

/** Android presents its own dialogs; iOS supplies a view that the app places in a sheet. */
export type DateTimePicker =
  | { presentation: 'dialog'; open: (request: DateTimeRequest) => Promise<number | null> }
  | { presentation: 'inline'; Picker: ComponentType<InlinePickerProps> };
