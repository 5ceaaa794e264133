export const today = {
  emptyTitle: 'No bake running',
  emptyMessage:
    'Tell us when you want bread. We’ll work out the rest and remind you at every step.',
  planBake: 'Plan a bake',
  browseRecipes: 'Browse recipes',
};
