import {
  buildSnapshot,
  exportBackup,
  exportJson,
  importContent,
  prepareContent,
  readAllData,
  readContent,
  storeSnapshot,
} from '@test/fixtures/backup';
import { buildBakeLog } from '@test/fixtures/bakeLogs';
import { buildBake, getSaturdayAt } from '@test/fixtures/bakes';
import { buildDoughCheck } from '@test/fixtures/doughChecks';
import { buildRecipe } from '@test/fixtures/recipes';
import { buildFeeding, buildStarter } from '@test/fixtures/starters';
import { createTestServices } from '@test/testServices';
import fc from 'fast-check';

import { countItems } from '@/domain/backup/importPlan';
import { serializeRecipeFile } from '@/domain/backup/recipeFile';
import { FileRejectedError } from '@/domain/backup/rejection';
import { DAY_MS } from '@/domain/time';

const RUN_OPTIONS = { seed: 20270109, numRuns: 30 };

const character = fc.constantFrom(...'aZ9 ,;"\'\\/\n\t=<{é老麵🍞\u2028');
const text = fc.string({ unit: character, maxLength: 30 }).map((value) => value.trim());
const title = text.filter((value) => value !== '');
const between = (min, max) => fc.double({ min, max, noNaN: true });
const upToThree = (item) => fc.array(item, { maxLength: 3 });

const recipeValues = fc.record({
  title,
  method: text,
  flourG: between(50, 5000),
  saltPct: between(0, 4),
  extras: upToThree(
    fc.record({ name: title, grams: between(1, 500), placement: fc.constant('topping') }),
  ),
});

const feedingValues = fc.record({
  note: text,
  seedG: between(1, 5000),
  tempC: between(0, 40),
  riseRatio: fc.option(between(1, 5)),
});

const snapshot = fc
  .record({
    starters: upToThree(
      fc.record({ name: title, archived: fc.boolean(), feedings: upToThree(feedingValues) }),
    ),
    recipes: upToThree(recipeValues),
    bakes: upToThree(
      fc.record({
        recipe: recipeValues,
        roomTempC: between(10, 35),
        elapsedMs: fc.integer({ min: -DAY_MS, max: DAY_MS }),
      }),
    ),
    bakeLogs: upToThree(
      fc.record({
        title,
        notes: text,
        crumbRating: fc.option(fc.integer({ min: 1, max: 5 })),
        captions: upToThree(text),
      }),
    ),
    settings: fc.record(
      { units: fc.constantFrom('metric', 'imperial'), hapticsOn: fc.boolean() },
      { requiredKeys: [] },
    ),
  })
  .map(({ starters, recipes, bakes, bakeLogs, settings }) => ({
    ...buildSnapshot({
      starters: starters.map((values, index) => buildStarter({ ...values, id: `s${index}` })),
      feedings: starters.flatMap(({ feedings }, starterIndex) =>
        feedings.map((values, index) =>
          buildFeeding({
            ...values,
            id: `f${starterIndex}-${index}`,
            starterId: `s${starterIndex}`,
          }),
        ),
      ),
      doughChecks: bakes.map((_, index) =>
        buildDoughCheck({
          id: `d${index}`,
          bakeId: `b${index}`,
          ...(index > 0 && { result: null }),
        }),
      ),
      recipes: recipes.map((values, index) => buildRecipe({ ...values, id: `r${index}` })),
      bakes: bakes.map(({ elapsedMs, ...values }, index) =>
        buildBake({ ...values, id: `b${index}` }, getSaturdayAt('13:10') + elapsedMs),
      ),
      bakeLogs: bakeLogs.map(({ captions, ...values }, index) =>
        buildBakeLog({
          ...values,
          id: `l${index}`,
          bakeId: index < bakes.length ? `b${index}` : null,
          photos: captions.map((caption, position) => ({
            fileName: `p${index}-${position}.jpg`,
            caption,
          })),
        }),
      ),
    }),
    settings,
  }));

it('imports an export into an empty install as equal data', async () => {
  await fc.assert(
    fc.asyncProperty(snapshot, async (data) => {
      const target = createTestServices();

      await importContent(target, await exportJson(storeSnapshot(createTestServices(), data)));

      expect(await readAllData(target)).toEqual({ ...data, photos: new Map() });
    }),
    RUN_OPTIONS,
  );
});

it('changes nothing on a second import of a backup', async () => {
  await fc.assert(
    fc.asyncProperty(snapshot, async (data) => {
      const source = storeSnapshot(createTestServices(), data);
      const backup = await exportBackup(source);
      const target = createTestServices();
      await importContent(target, backup);

      const { plan, absentPhotos } = await prepareContent(target, backup);
      await importContent(target, backup);

      expect([countItems(plan.added), countItems(plan.conflicting), absentPhotos]).toEqual([
        0,
        0,
        [],
      ]);
      expect(await readAllData(target)).toEqual(await readAllData(source));
    }),
    RUN_OPTIONS,
  );
});

it('reads a shared recipe back equal', async () => {
  await fc.assert(
    fc.asyncProperty(recipeValues, async (values) => {
      const recipe = buildRecipe(values);

      expect((await readContent(serializeRecipeFile(recipe))).recipe).toEqual(recipe);
    }),
    RUN_OPTIONS,
  );
});

it('rejects an export or a backup that is cut short anywhere', async () => {
  const source = storeSnapshot(createTestServices());
  const files = [Buffer.from((await exportJson(source)).trimEnd()), await exportBackup(source)];

  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...files), fc.nat(), async (bytes, length) => {
      await expect(readContent(bytes.subarray(0, length % bytes.length))).rejects.toThrow(
        FileRejectedError,
      );
    }),
    { ...RUN_OPTIONS, numRuns: 200 },
  );
});

it('never misreads the records of a backup with a changed byte', async () => {
  const backup = await exportBackup(storeSnapshot(createTestServices()));
  const offset = fc.oneof(
    fc.nat(backup.length - 1),
    fc.integer({ min: backup.length - 220, max: backup.length - 1 }),
  );

  await fc.assert(
    fc.asyncProperty(offset, fc.integer({ min: 1, max: 255 }), async (index, mask) => {
      const bytes = Buffer.from(backup);
      bytes[index] ^= mask;

      const outcome = await readContent(bytes).catch((error) => error);

      if (outcome instanceof FileRejectedError) return;
      expect(outcome.exportFile.records).toEqual(buildSnapshot().records);
    }),
    { ...RUN_OPTIONS, numRuns: 400 },
  );
});
