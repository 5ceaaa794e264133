import { findBake, saveBake } from '@/db/bakeRepository';
import type { Bake } from '@/domain/bakes/bake';

import { renderApp } from './renderApp';
import { createTestServices } from './testServices';

/** Launches the app at `now` with `bakes` stored. `getStoredBake` reads the first one by default. */
export async function renderWithBakes(bakes: Bake[], now: number, initialUrl = '/') {
  const services = createTestServices();
  services.clock.setNow(now);
  for (const bake of bakes) saveBake(services.database, bake);
  await renderApp(services, initialUrl);
  return { services, getStoredBake: (id = bakes[0].id) => findBake(services.database, id) };
}
