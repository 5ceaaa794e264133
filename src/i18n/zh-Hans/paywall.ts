import type { Translation } from '../translation';

export const paywall: Translation<'paywall'> = {
  title: 'Ovenward Pro',
  purchase: '订阅',
  restore: '恢复购买',
};
