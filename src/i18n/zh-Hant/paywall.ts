import type { Translation } from '../translation';

export const paywall: Translation<'paywall'> = {
  title: 'Ovenward Pro',
  purchase: '訂閱',
  restore: '回復購買',
};
