import type { Translation } from '../translation';

export const pdf: Translation<'pdf'> = { export: '匯出 PDF' };
