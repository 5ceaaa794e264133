import Clock from 'lucide-react-native/icons/clock';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { isEndOnNextDay } from '@/domain/planner/availability';
import type { UnavailableInterval } from '@/domain/settings';
import { useLocalization } from '@/i18n/localization';
import { useServices } from '@/services/ServicesProvider';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { Field } from '@/ui/form/Field';
import { PickerField } from '@/ui/form/PickerField';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/layout';
import { pickDateTime } from '@/ui/overlay/pickDateTime';
import { Text } from '@/ui/Text';

import {
  convertInstantToMinute,
  convertMinuteToInstant,
  formatInterval,
  formatWeekday,
} from './availabilityText';
import { INTERVAL_STYLES } from './intervalStyles';

/** At the default text size. The two fields stack when they do not fit side by side. */
const TIME_FIELD_WIDTH = 136;
const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

interface TimeOfDayFieldProps {
  label: string;
  minuteOfDay: number;
  onChange: (minuteOfDay: number) => void;
}

function TimeOfDayField({ label, minuteOfDay, onChange }: TimeOfDayFieldProps): ReactNode {
  const { formatTime } = useLocalization();
  const { dateTimePicker } = useServices();
  const { fontScale } = useWindowDimensions();
  const value = convertMinuteToInstant(minuteOfDay);

  async function chooseTime(): Promise<void> {
    const pickedAt = await pickDateTime(dateTimePicker, { title: label, mode: 'time', value });
    if (pickedAt !== null) onChange(convertInstantToMinute(pickedAt));
  }

  return (
    <View style={{ flexGrow: 1, flexBasis: TIME_FIELD_WIDTH * fontScale }}>
      <PickerField label={label} valueText={formatTime(value)} icon={Clock} onPress={chooseTime} />
    </View>
  );
}

interface IntervalCardProps {
  interval: UnavailableInterval;
  onChange: (interval: UnavailableInterval) => void;
  onRemove: () => void;
}

export function IntervalCard({ interval, onChange, onRemove }: IntervalCardProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { kind, weekdays, startMinute, endMinute } = interval;
  const { icon, foreground } = INTERVAL_STYLES[kind];

  function toggleWeekday(weekday: number): void {
    const otherDays = weekdays.filter((day) => day !== weekday);
    onChange({
      ...interval,
      weekdays: weekdays.includes(weekday) ? otherDays : [...otherDays, weekday],
    });
  }

  return (
    <Card>
      <Row>
        <Icon icon={icon} color={foreground} />
        <Text role="heading" variant="heading" style={{ flex: 1 }}>
          {t(`planner.availability.${kind}`)}
        </Text>
        <IconButton
          icon={Trash}
          variant="plain"
          label={t('planner.availability.remove', {
            hours: formatInterval(localization, interval),
          })}
          onPress={onRemove}
          style={{ margin: -8 }}
        />
      </Row>
      <Row gap="md" align="flex-start" wraps>
        <TimeOfDayField
          label={t(`planner.availability.from.${kind}`)}
          minuteOfDay={startMinute}
          onChange={(minuteOfDay) => onChange({ ...interval, startMinute: minuteOfDay })}
        />
        <TimeOfDayField
          label={t(`planner.availability.until.${kind}`)}
          minuteOfDay={endMinute}
          onChange={(minuteOfDay) => onChange({ ...interval, endMinute: minuteOfDay })}
        />
      </Row>
      {isEndOnNextDay(interval) && (
        <Text variant="caption" color="textMuted">
          {t(
            startMinute === endMinute
              ? 'planner.availability.allDay'
              : 'planner.availability.nextDay',
          )}
        </Text>
      )}
      <Field
        label={t('planner.availability.days')}
        error={weekdays.length === 0 ? t('planner.availability.noDays') : null}
      >
        <Row wraps>
          {WEEKDAYS_FROM_MONDAY.map((weekday) => (
            <Chip
              key={weekday}
              role="checkbox"
              label={formatWeekday(localization, weekday)}
              isSelected={weekdays.includes(weekday)}
              onPress={() => toggleWeekday(weekday)}
            />
          ))}
        </Row>
      </Field>
    </Card>
  );
}
