import type { Translation } from '../translation';

export const pdf: Translation<'pdf'> = { export: '导出 PDF' };
