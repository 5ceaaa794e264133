import type { DevServices } from '../devServices';
import type { DevMenuSection } from './devCommand';

export function createBillingSection(_services: DevServices): DevMenuSection {
  return { title: 'Store', commands: [] };
}
