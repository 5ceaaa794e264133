import type { Translation } from '../translation';

export const starters: Translation<'starters'> = {};
