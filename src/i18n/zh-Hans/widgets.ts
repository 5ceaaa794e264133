import type { Translation } from '../translation';

export const widgets: Translation<'widgets'> = {};
