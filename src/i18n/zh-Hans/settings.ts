import type { Translation } from '../translation';

export const settings: Translation<'settings'> = {
  kitchen: '你的厨房',
  units: '重量',
  metric: '克',
  imperial: '盎司',
  tempScale: '温度',
  appearance: '外观与操作',
  theme: '主题',
  system: '跟随系统',
  light: '浅色',
  dark: '深色',
  language: '语言',
  haptics: '触感反馈',
  hapticsHint: '点按时轻轻震动一下',
  largeControls: '大号按钮',
  largeControlsHint: '手上沾着面团也好按',
};
