import type { DevServices } from '../devServices';
import type { DevMenuSection } from './devCommand';
import { FAKE_DOUGH_CHECK_MODES } from '../services/fakeDoughCheckClient';

export function createDoughCheckSection({ doughCheckClient }: DevServices): DevMenuSection {
  const commands = (['server', ...FAKE_DOUGH_CHECK_MODES] as const).map((mode) => ({
    label: mode === 'server' ? 'Local server' : `Stand-in: ${mode}`,
    run: () => (doughCheckClient.mode = mode),
    isSelected: () => doughCheckClient.mode === mode,
  }));
  return { title: 'Dough check', commands };
}
