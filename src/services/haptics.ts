export type HapticKind = 'selection' | 'press' | 'success' | 'error';

export interface Haptics {
  play: (kind: HapticKind) => void;
}
