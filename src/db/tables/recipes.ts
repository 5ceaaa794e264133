import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Recipe } from '@/domain/recipes/recipe';

/** The baker's own recipes. Curated recipes are bundled and have no row. */
export const recipes = sqliteTable(
  'recipes',
  {
    id: text('id').primaryKey(),
    title: text('title').notNull(),
    description: text('description').notNull(),
    category: text('category').$type<Recipe['category']>().notNull(),
    difficulty: text('difficulty').$type<Recipe['difficulty']>().notNull(),
    appearance: text('appearance', { mode: 'json' }).$type<Recipe['appearance']>().notNull(),
    yieldCount: integer('yield_count').notNull(),
    yieldUnit: text('yield_unit').$type<Recipe['yieldUnit']>().notNull(),
    flourG: real('flour_g').notNull(),
    flours: text('flours', { mode: 'json' }).$type<Recipe['flours']>().notNull(),
    hydrationPct: real('hydration_pct').notNull(),
    starterPct: real('starter_pct').notNull(),
    saltPct: real('salt_pct').notNull(),
    extras: text('extras', { mode: 'json' }).$type<Recipe['extras']>().notNull(),
    autolyseMinutes: integer('autolyse_minutes').notNull(),
    foldSets: integer('fold_sets').notNull(),
    proofMinutes: integer('proof_minutes').notNull(),
    retardHours: real('retard_hours').notNull(),
    bakeMinutes: integer('bake_minutes').notNull(),
    ovenTempC: real('oven_temp_c').notNull(),
    method: text('method').notNull(),
    updatedAt: integer('updated_at').notNull(),
  },
  (table) => [index('recipes_updated_at').on(table.updatedAt)],
);
