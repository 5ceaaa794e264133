import type { Translation } from '../translation';

export const pdf: Translation<'pdf'> = {
  export: '导出 PDF',
  hint: '一次烘焙或一个酵种，可直接打印',
  progress: '正在生成 PDF',
  exportedOn: '导出于 {{date}}',
  chooser: {
    label: '导出内容',
    emptyTitle: '还没有可导出的内容',
    empty: {
      bakes: '先完成一次烘焙，或在日志里记一篇。',
      starters: '先到“酵种”里添加一个，再记几次喂养。',
    },
  },
  bake: { timeline: '时间线', folds: '折叠：{{times}}' },
  starter: {
    since: '自 {{date}}起记录',
    averageRise: '平均涨幅',
    averagePeak: '平均到峰用时',
    latestFeedings: '最近 {{total}} 次喂养',
  },
};
