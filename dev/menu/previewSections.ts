import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

import type { PreviewServices } from '../devServices';
import { createBillingSection } from './billingSection';
import type { DevMenuSection } from './devCommand';
import { createDoughCheckSection } from './doughCheckSection';
import { createPhotoSection } from './photoSection';
import { createReminderSection } from './reminderSection';
import { scenarios } from '../scenarios/scenarios';

const CLOCK_OFFSETS_MS = {
  '+15 min': 15 * MINUTE_MS,
  '+1 h': HOUR_MS,
  '+6 h': 6 * HOUR_MS,
  '+1 day': DAY_MS,
};

function createClockSection({ clock }: PreviewServices): DevMenuSection {
  const offsetCommands = Object.entries(CLOCK_OFFSETS_MS).map(([label, offsetMs]) => ({
    label,
    run: () => clock.setNow(clock.getNow() + offsetMs),
  }));
  return {
    title: 'Clock',
    commands: [...offsetCommands, { label: 'Real time', run: () => clock.setNow(Date.now()) }],
  };
}

function createNetworkSection({ network }: PreviewServices): DevMenuSection {
  const commands = [true, false].map((isConnected) => ({
    label: isConnected ? 'Online' : 'Offline',
    run: () => (network.isConnected = isConnected),
    isSelected: () => network.isConnected === isConnected,
  }));
  return { title: 'Network', commands };
}

function createScenarioSection(): DevMenuSection {
  const commands = Object.keys(scenarios).map((name) => ({
    label: name,
    run: () => location.assign(`/?scenario=${name}`),
  }));
  return { title: 'Replace all data with a scenario', commands };
}

export function createPreviewSections(services: PreviewServices): DevMenuSection[] {
  return [
    createClockSection(services),
    createReminderSection(services),
    createNetworkSection(services),
    createBillingSection(services),
    createDoughCheckSection(services),
    createPhotoSection(services),
    createScenarioSection(),
  ];
}
