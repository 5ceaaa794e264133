import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import { createDeviceDateTimePicker } from './deviceDateTimePicker';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

const request = { mode: 'datetime', value: Date.parse('2027-01-09T13:10'), uses24HourClock: true };

it('combines the date and time dialogs on Android', async () => {
  DateTimePickerAndroid.open.mockImplementation(({ mode, value, onValueChange }) => {
    const date = new Date(value);
    if (mode === 'date') date.setDate(12);
    else date.setHours(9, 30);
    onValueChange({}, date);
  });

  expect(await createDeviceDateTimePicker().open(request)).toBe(Date.parse('2027-01-12T09:30'));
});

it('resolves with null when the time dialog is dismissed', async () => {
  DateTimePickerAndroid.open.mockImplementation(({ mode, value, onValueChange, onDismiss }) =>
    mode === 'date' ? onValueChange({}, value) : onDismiss(),
  );

  expect(await createDeviceDateTimePicker().open(request)).toBeNull();
});
