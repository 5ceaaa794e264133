import { startOfMinute } from 'date-fns/startOfMinute';
import { useState, type ComponentType, type ReactNode } from 'react';

import { getLocalization, useLocalization } from '@/i18n/localization';
import type { DateTimePicker, DateTimeRequest, InlinePickerProps } from '@/services/dateTimePicker';

import { Button } from '../Button';
import { Column } from '../layout';
import { showDialog } from './dialog';

interface InlinePickerDialogProps {
  Picker: ComponentType<InlinePickerProps>;
  request: DateTimeRequest;
  onConfirm: (value: number) => void;
}

function InlinePickerDialog({ Picker, request, onConfirm }: InlinePickerDialogProps): ReactNode {
  const { t } = useLocalization();
  const [value, setValue] = useState(request.value);
  return (
    <>
      <Column align="center">
        <Picker {...request} value={value} onChange={setValue} />
      </Column>
      <Button variant="primary" label={t('common.done')} onPress={() => onConfirm(value)} />
    </>
  );
}

/**
 * Opens the platform's picker. Resolves with a whole minute, or null when dismissed. Android's time
 * dialog ignores `min` and `max`, so callers validate the result.
 */
export async function pickDateTime(
  picker: DateTimePicker,
  {
    title,
    ...options
  }: Pick<DateTimeRequest, 'mode' | 'value' | 'min' | 'max'> & { title: string },
): Promise<number | null> {
  const { languageTag, uses24HourClock } = getLocalization();
  const request = { ...options, languageTag, uses24HourClock };
  const value =
    picker.presentation === 'dialog'
      ? await picker.open(request)
      : await showDialog<number>(title, (close) => (
          <InlinePickerDialog Picker={picker.Picker} request={request} onConfirm={close} />
        ));
  return value === null ? null : startOfMinute(value).getTime();
}
