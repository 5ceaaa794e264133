import type { PurchaseOutcome } from '@/services/billing';
import { getIsPro } from '@/state/entitlementStore';

import type { DevServices } from '../devServices';
import type { DevCommand, DevMenuSection } from './devCommand';
import { setSubscription } from '../scenarios/paywallScenarios';
import type { FakeBilling } from '../services/fakeBilling';

const PURCHASE_OUTCOMES: PurchaseOutcome[] = [
  'purchased',
  'cancelled',
  'pending',
  'notAllowed',
  'networkError',
  'failed',
];

const AVAILABILITIES: FakeBilling['availability'][] = ['available', 'unavailable', 'unresponsive'];

export function createBillingSection(services: DevServices): DevMenuSection {
  const { billing } = services;
  const commands: DevCommand[] = [
    { label: 'Free', run: () => setSubscription(services, false), isSelected: () => !getIsPro() },
    { label: 'Pro', run: () => setSubscription(services, true), isSelected: getIsPro },
    { label: 'Approve a pending purchase', run: () => billing.setSubscribed(true) },
    {
      label: 'Prior purchase to restore',
      run: () => (billing.hasPriorPurchase = !billing.hasPriorPurchase),
      isSelected: () => billing.hasPriorPurchase,
    },
    ...PURCHASE_OUTCOMES.map((outcome) => ({
      label: `Purchase: ${outcome}`,
      run: () => (billing.purchaseOutcome = outcome),
      isSelected: () => billing.purchaseOutcome === outcome,
    })),
    ...AVAILABILITIES.map((availability) => ({
      label: `Store: ${availability}`,
      run: () => (billing.availability = availability),
      isSelected: () => billing.availability === availability,
    })),
  ];
  return { title: 'Store', commands };
}
