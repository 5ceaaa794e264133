import type { Translation } from '../translation';

export const settings: Translation<'settings'> = {
  kitchen: '你的廚房',
  units: '重量',
  metric: '公克',
  imperial: '盎司',
  tempScale: '溫度',
  appearance: '外觀與操作',
  theme: '主題',
  system: '跟隨系統',
  light: '淺色',
  dark: '深色',
  language: '語言',
  haptics: '觸覺回饋',
  hapticsHint: '點按時輕輕震動一下',
  largeControls: '加大按鈕',
  largeControlsHint: '手上沾著麵團也好按',
};
