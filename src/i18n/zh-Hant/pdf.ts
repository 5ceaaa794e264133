import type { Translation } from '../translation';

export const pdf: Translation<'pdf'> = {
  export: '匯出 PDF',
  hint: '一次烘焙或一個酵種，可直接列印',
  progress: '正在製作 PDF',
  exportedOn: '匯出於 {{date}}',
  chooser: {
    label: '匯出內容',
    emptyTitle: '還沒有可匯出的內容',
    empty: {
      bakes: '先完成一次烘焙，或在日誌裡記一篇。',
      starters: '先到「酵種」裡新增一個，再記幾次餵養。',
    },
  },
  bake: { timeline: '時間軸', folds: '翻麵：{{times}}' },
  starter: {
    since: '自 {{date}}起記錄',
    averageRise: '平均膨脹倍數',
    averagePeak: '平均達峰時間',
    latestFeedings: '最近 {{total}} 次餵養',
  },
};
