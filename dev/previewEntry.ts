import { applyMigrations } from '@/db/migrate';
import { startApp } from '@/root/startApp';
import { loadSettings } from '@/state/settingsStore';
import { registerRootComponent } from 'expo';
import { router } from 'expo-router';
import { clear } from 'idb-keyval';
import { createElement } from 'react';
import { Dimensions } from 'react-native';

import type { PreviewServices } from './devServices';
import { launchParameters } from './launchParameters';
import { createPreviewSections } from './menu/previewSections';
import { PreviewRoot } from './PreviewRoot';
import { scenarios } from './scenarios/scenarios';
import { createPreviewServices } from './services/previewServices';

/** `names` is a comma-separated list of scenarios, applied in order. */
async function applyScenarios(services: PreviewServices, names: string): Promise<void> {
  applyMigrations(services.database.orm);
  loadSettings(services.system.getPreferences(), {});
  for (const name of names.split(',')) {
    const scenario = scenarios[name];
    if (!scenario) throw new RangeError(`Unknown scenario "${name}"`);
    await scenario(services);
  }
}

async function startPreview(): Promise<PreviewServices> {
  const { scenarioNames, now, fontScale } = launchParameters;
  // React Native for Web always reports 1. Layouts read this value; `scaleText` enlarges the text.
  if (fontScale !== null) Dimensions.get('window').fontScale = Number(fontScale);
  if (scenarioNames !== null) {
    localStorage.clear();
    await clear();
  }
  const services = await createPreviewServices();
  if (now !== null) services.clock.setNow(Date.parse(now));
  if (scenarioNames !== null) await applyScenarios(services, scenarioNames);
  startApp(services);

  // Browser tests drive the stand-ins through this global.
  const commands = createPreviewSections(services).flatMap((section) => section.commands);
  Object.assign(window, { preview: { services, commands, router } });
  return services;
}

const startup = startPreview();
registerRootComponent(() => createElement(PreviewRoot, { startup }));
