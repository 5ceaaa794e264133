import type { DevServices } from '../devServices';
import type { DevMenuSection } from './devCommand';

export function createDoughCheckSection(_services: DevServices): DevMenuSection {
  return { title: 'Dough check', commands: [] };
}
