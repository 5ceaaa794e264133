import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticKind, Haptics } from '../haptics';

const PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: () => selectionAsync(),
  press: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function createDeviceHaptics(): Haptics {
  return {
    play(kind) {
      PLAYERS[kind]().catch((error: unknown) => console.warn(`Haptic ${kind} failed`, error));
    },
  };
}
