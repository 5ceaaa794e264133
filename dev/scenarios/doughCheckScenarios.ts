import { saveDoughCheck } from '@/db/doughCheckRepository';
import type { Verdict } from '@/domain/doughCheck/contract';
import { findDoughCheckFields } from '@/domain/doughCheck/doughCheckRules';
import { getLocalization } from '@/i18n/localization';

import { addSampleBake } from './sampleBakes';
import type { Scenario } from './scenario';
import { createFakeResult } from '../services/fakeDoughCheckClient';

const DOUGH_PHOTO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="900">
  <radialGradient id="dough" cx=".45" cy=".4"><stop offset=".3" stop-color="#f6e9cd"/><stop offset="1" stop-color="#d5bb8c"/></radialGradient>
  <rect width="900" height="900" fill="#7c5f43"/><circle cx="450" cy="450" r="400" fill="#40535a"/>
  <circle cx="450" cy="450" r="335" fill="url(#dough)"/>
  <g fill="#fdf6e4" stroke="#cbb184" stroke-width="4">
    <circle cx="340" cy="350" r="30"/><circle cx="560" cy="420" r="20"/><circle cx="470" cy="580" r="25"/>
    <circle cx="520" cy="280" r="11"/><circle cx="300" cy="520" r="13"/><circle cx="630" cy="550" r="10"/>
  </g></svg>`;

async function renderDoughPhoto(): Promise<string> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(DOUGH_PHOTO_SVG)}`;
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), {
    width: image.width,
    height: image.height,
  });
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return canvas.toDataURL('image/jpeg');
}

/** A bake in bulk with the check `sample-check`. A null verdict leaves it unanalysed. */
function createScenario(verdict: Verdict | null, elapsedMin = 330): Scenario {
  return async (services) => {
    const createdAt = services.clock.getNow();
    const bake = addSampleBake(services, { elapsedMin });
    const fields = findDoughCheckFields(bake, createdAt);
    if (!fields) throw new RangeError(`The dough is not fermenting at elapsedMin ${elapsedMin}`);
    const photoFileName = 'sample-check.jpg';
    await services.photoStorage.importPhoto(await renderDoughPhoto(), photoFileName);
    saveDoughCheck(services.database, {
      id: 'sample-check',
      bakeId: bake.id,
      photoFileName,
      createdAt,
      fields: { ...fields, risePct: 50 },
      result: verdict && createFakeResult(verdict, getLocalization().language),
    });
  };
}

export const doughCheckScenarios: Record<string, Scenario> = {
  'dough-perfect': createScenario('perfect'),
  'dough-under': createScenario('under', 200),
  'dough-over': createScenario('over'),
  'dough-unsent': createScenario(null),
};
