import type { Translation } from '../translation';

export const today: Translation<'today'> = {
  emptyTitle: '沒有進行中的烘焙',
  emptyMessage: '告訴我們你想什麼時候吃到麵包，其餘交給我們，每一步都會提醒你。',
  planBake: '規劃烘焙',
  browseRecipes: '瀏覽食譜',
};
