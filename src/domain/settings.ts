import { z } from 'zod';

import { idSchema } from './schemas';

export const languageSchema = z.enum(['en', 'zh-Hans', 'zh-Hant']);

const minuteOfDaySchema = z.number().int().min(0).max(1439);

/**
 * Local wall-clock hours in which the baker does no task. An interval whose `endMinute` is not
 * after its `startMinute` ends on the next day, so equal values cover 24 hours.
 */
const unavailableIntervalSchema = z.object({
  kind: z.enum(['sleep', 'away']),
  /** The days on which the interval starts; 0 is Sunday. */
  weekdays: z.array(z.number().int().min(0).max(6)),
  startMinute: minuteOfDaySchema,
  endMinute: minuteOfDaySchema,
});

export const settingsSchema = z.object({
  units: z.enum(['metric', 'imperial']),
  tempScale: z.enum(['celsius', 'fahrenheit']),
  theme: z.enum(['system', 'light', 'dark']),
  language: z.enum(['system', ...languageSchema.options]),
  notificationsOn: z.boolean(),
  liveCountdownOn: z.boolean(),
  hapticsOn: z.boolean(),
  largeControlsOn: z.boolean(),
  bulkCalibrationOn: z.boolean(),
  unavailableIntervals: z.array(unavailableIntervalSchema),
  /** The starter that stays writable without Pro. Null selects the oldest. */
  writableStarterId: idSchema.nullable(),
});

export type Language = z.infer<typeof languageSchema>;
export type UnavailableInterval = z.infer<typeof unavailableIntervalSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type Units = Settings['units'];
export type TempScale = Settings['tempScale'];

export const DEFAULT_SETTINGS: Settings = {
  units: 'metric',
  tempScale: 'celsius',
  theme: 'system',
  language: 'system',
  notificationsOn: true,
  liveCountdownOn: true,
  hapticsOn: true,
  largeControlsOn: false,
  bulkCalibrationOn: false,
  unavailableIntervals: [
    { kind: 'sleep', weekdays: [0, 1, 2, 3, 4, 5, 6], startMinute: 23 * 60, endMinute: 7 * 60 },
  ],
  writableStarterId: null,
};
