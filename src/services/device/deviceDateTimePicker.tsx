import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import type { DateTimePicker, DateTimeRequest, InlinePickerProps } from '../dateTimePicker';

function convertToDate(timestamp: number | undefined): Date | undefined {
  return timestamp === undefined ? undefined : new Date(timestamp);
}

function IosPicker({ mode, value, min, max, languageTag, onChange }: InlinePickerProps): ReactNode {
  return (
    <NativePicker
      display="spinner"
      mode={mode}
      value={new Date(value)}
      minimumDate={convertToDate(min)}
      maximumDate={convertToDate(max)}
      locale={languageTag}
      onValueChange={(_event, date) => onChange(date.getTime())}
    />
  );
}

function openAndroidDialog(
  mode: 'date' | 'time',
  request: DateTimeRequest,
): Promise<number | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value: new Date(request.value),
      minimumDate: convertToDate(request.min),
      maximumDate: convertToDate(request.max),
      is24Hour: request.uses24HourClock,
      onValueChange: (_event, date) => resolve(date.getTime()),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

/** Android has no combined dialog, so `datetime` asks for the date and then the time. */
async function openAndroidPicker(request: DateTimeRequest): Promise<number | null> {
  if (request.mode !== 'datetime') return openAndroidDialog(request.mode, request);
  const date = await openAndroidDialog('date', request);
  return date === null ? null : openAndroidDialog('time', { ...request, value: date });
}

export function createDeviceDateTimePicker(): DateTimePicker {
  return Platform.OS === 'android'
    ? { presentation: 'dialog', open: openAndroidPicker }
    : { presentation: 'inline', Picker: IosPicker };
}
