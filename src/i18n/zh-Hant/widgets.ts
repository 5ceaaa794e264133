import type { Translation } from '../translation';

export const widgets: Translation<'widgets'> = {
  title: '小工具',
  settingsRow: '小工具與即時倒數',
  settingsHint: '不必開啟 App，也看得到下一步',
  overdue: '已逾時',
  since: '{{time}} 起',
  score: '健康分數',
  estimatedScore: '估計健康分數',
  feedNow: '該餵了',
  lastFed: '上次餵養：{{date}}',
  expectedPeak: '預計高峰',
  readyUntil: '最佳狀態至',
  nextFeeding: '下次餵養',
  staleHint: '點一下即可更新',
  locked: { title: '升級 Pro 解鎖', caption: '點一下了解詳情' },
  exampleBake: '鄉村麵包',
  example: '範例：{{summary}}',
  gallery: {
    name: '烘焙倒數',
    home: '顯示烘焙目前的步驟，或酵種的狀態。',
    lockScreen: '顯示下一步的倒數計時，需要 Ovenward Pro。',
  },
  home: {
    title: '主畫面',
    message: '它會一步步跟著你的烘焙。沒有烘焙時，就幫你顧著酵種。',
    add: '加入主畫面',
    addManually: '你的桌面程式無法從這裡加入，請照上面的步驟操作。',
    steps: {
      ios: '按住主畫面的空白處。\n點一下「編輯」，再點「加入小工具」。\n找到 Ovenward，選擇大小。',
      android:
        '按住主畫面的空白處。\n點「小工具」，找到 Ovenward。\n拖曳到想放的位置。拉寬就能看到後續步驟。',
    },
  },
  liveCountdown: {
    title: '即時倒數',
    switch: '烘焙時顯示',
    hint: {
      ios: '顯示在鎖定畫面和動態島上。最多保留 8 小時，開啟 Ovenward 就會再次出現。',
      android: '一則靜音的倒數通知，鎖定畫面上也看得到。',
    },
    blockedTitle: '手機隱藏了倒數計時',
    blocked: {
      ios: '請在手機設定中為 Ovenward 開啟「即時動態」。',
      android: '請允許 Ovenward 的通知，包含「即時倒數」。',
    },
    openSettings: '開啟設定',
  },
  lockScreen: {
    title: '鎖定畫面',
    message: '下一步，就在時鐘旁邊。',
    steps: '按住鎖定畫面，再點一下「自訂」。\n點一下時鐘下方的區域。\n找到 Ovenward，選擇樣式。',
  },
  failed: { title: '小工具沒有更新成功', message: '它們可能還顯示先前的步驟。你的烘焙不受影響。' },
};
