import type { Translation } from '../translation';

export const today: Translation<'today'> = {
  emptyTitle: '没有进行中的烘焙',
  emptyMessage: '告诉我们你想什么时候吃上面包，剩下的交给我们，每一步都会提醒你。',
  planBake: '计划烘焙',
  browseRecipes: '浏览食谱',
};
