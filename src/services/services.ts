import type { Billing } from './billing';
import type { Clock } from './clock';
import type { Database } from './database';
import type { DateTimePicker } from './dateTimePicker';
import type { DoughCheckClient } from './doughCheckClient';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { Network } from './network';
import type { PhotoPicker } from './photoPicker';
import type { PhotoStorage } from './photoStorage';
import type { Printer } from './printer';
import type { Reminders } from './reminders';
import type { Sharing } from './sharing';
import type { System } from './system';
import type { Widgets } from './widgets';

/** Everything that the app needs from the device. An entry point supplies the implementations. */
export interface Services {
  billing: Billing;
  clock: Clock;
  createId: () => string;
  database: Database;
  dateTimePicker: DateTimePicker;
  doughCheckClient: DoughCheckClient;
  files: Files;
  haptics: Haptics;
  network: Network;
  photoPicker: PhotoPicker;
  photoStorage: PhotoStorage;
  printer: Printer;
  reminders: Reminders;
  sharing: Sharing;
  system: System;
  widgets: Widgets;
}
