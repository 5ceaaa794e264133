export const FORMAT_VERSION = 1;
export const FORMAT_NAMES = { export: 'ovenward-export', recipe: 'ovenward-recipe' } as const;
