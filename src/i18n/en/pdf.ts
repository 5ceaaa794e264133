export const pdf = { export: 'Export PDF' };
