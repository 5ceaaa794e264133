import type { Settings, TempScale, Units } from '@/domain/settings';

export interface SystemPreferences {
  /** BCP 47 tags in order of preference. */
  languageTags: string[];
  units: Units;
  tempScale: TempScale;
  /** Null when the system does not say; the language's convention then applies. */
  uses24HourClock: boolean | null;
  timeZone: string | null;
}

export interface System {
  getPreferences: () => SystemPreferences;
  /** Calls `listener` each time the app returns to the foreground. */
  onForeground: (listener: () => void) => () => void;
  /** Applies the theme to native views: the keyboard, pickers and the window background. */
  setColorScheme: (theme: Settings['theme']) => void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenOn: () => () => void;
  openAppSettings: () => Promise<void>;
  /** Rejects when no app handles `url`. */
  openUrl: (url: string) => Promise<void>;
}
