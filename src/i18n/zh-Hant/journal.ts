import type { Translation } from '../translation';

export const journal: Translation<'journal'> = {};
