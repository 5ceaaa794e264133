import type { Translation } from '../translation';

export const widgets: Translation<'widgets'> = {
  title: '小组件',
  settingsRow: '小组件与实时倒计时',
  settingsHint: '不用打开应用，也能看到下一步',
  overdue: '已超时',
  since: '{{time}} 起',
  score: '健康分',
  estimatedScore: '估算健康分',
  feedNow: '该喂了',
  lastFed: '上次喂养：{{date}}',
  expectedPeak: '预计峰值',
  readyUntil: '最佳状态至',
  nextFeeding: '下次喂养',
  staleHint: '轻点以更新',
  locked: { title: '升级 Pro 解锁', caption: '轻点了解详情' },
  exampleBake: '乡村面包',
  example: '示例：{{summary}}',
  gallery: {
    name: '烘焙倒计时',
    home: '显示烘焙的当前步骤，或酵种的状态。',
    lockScreen: '显示下一步的倒计时，需要 Ovenward Pro。',
  },
  home: {
    title: '主屏幕',
    message: '它会一步步跟着你的烘焙走。不烘焙的时候，就帮你看着酵种。',
    add: '添加到主屏幕',
    addManually: '你的桌面不支持从这里添加，请按上面的步骤操作。',
    steps: {
      ios: '长按主屏幕的空白处。\n轻点“编辑”，再点“添加小组件”。\n找到 Ovenward，选一个尺寸。',
      android:
        '长按主屏幕的空白处。\n点“小组件”，找到 Ovenward。\n拖到想放的位置。拉宽可以看到后续步骤。',
    },
  },
  liveCountdown: {
    title: '实时倒计时',
    switch: '烘焙时显示',
    hint: {
      ios: '显示在锁定屏幕和灵动岛上。最多保留 8 小时，打开 Ovenward 就会再次出现。',
      android: '一条静音的倒计时通知，锁屏上也能看到。',
    },
    blockedTitle: '手机隐藏了倒计时',
    blocked: {
      ios: '请在手机设置中为 Ovenward 打开“实时活动”。',
      android: '请允许 Ovenward 的通知，包括“实时倒计时”。',
    },
    openSettings: '打开设置',
  },
  lockScreen: {
    title: '锁定屏幕',
    message: '下一步，就在时钟旁边。',
    steps: '长按锁定屏幕，再轻点“自定”。\n轻点时钟下方的区域。\n找到 Ovenward，选一种样式。',
  },
  failed: { title: '小组件没能更新', message: '它们可能还显示之前的步骤。你的烘焙不受影响。' },
};
