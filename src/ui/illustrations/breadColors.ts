import type { Appearance } from '@/domain/recipes/recipe';

import type { TileColor } from './Illustration';

export interface CrustColors {
  base: string;
  shade: string;
  highlight: string;
  crumb: string;
}

export const CRUST_COLORS: Record<Appearance['crust'], CrustColors> = {
  pale: { base: '#EFC985', shade: '#D6A257', highlight: '#F5D9A0', crumb: '#FFF6DE' },
  golden: { base: '#EBAC4E', shade: '#C9822F', highlight: '#F3C168', crumb: '#FFF0C8' },
  amber: { base: '#D4823A', shade: '#AC5F26', highlight: '#E09849', crumb: '#FBE7BF' },
  dark: { base: '#9A5A31', shade: '#743F21', highlight: '#AE6D3B', crumb: '#E6C08A' },
  cocoa: { base: '#6B3D28', shade: '#4E2A1B', highlight: '#7F4C32', crumb: '#BC8659' },
  purple: { base: '#9C5C7C', shade: '#7A4450', highlight: '#AE7096', crumb: '#E2B4E6' },
  orange: { base: '#E9803A', shade: '#C55E25', highlight: '#F39A4C', crumb: '#FFDD9A' },
  green: { base: '#A3A54C', shade: '#94782F', highlight: '#A9BB62', crumb: '#E2EDB2' },
};

const TILE_COLORS: TileColor[] = ['yellowTile', 'greenTile', 'orangeTile', 'purpleTile'];

/** The tile that each crust is too close in hue to stand out against. */
const EXCLUDED_TILE_COLORS: Partial<Record<Appearance['crust'], TileColor>> = {
  pale: 'yellowTile',
  purple: 'purpleTile',
  orange: 'orangeTile',
  green: 'greenTile',
};

// Chosen so that few adjacent curated recipes share a tile colour.
const HASH_MULTIPLIER = 275_680;
const HASH_MODULUS = 1_000_003;

/** Depends on the appearance alone, so that a bread has one tile colour on every screen. */
export function getTileColor({ shape, crust, topping }: Appearance): TileColor {
  const hash = [...`${shape}${crust}${topping}`].reduce(
    (sum, character) => (sum * HASH_MULTIPLIER + character.charCodeAt(0)) % HASH_MODULUS,
    0,
  );
  const candidates = TILE_COLORS.filter((color) => color !== EXCLUDED_TILE_COLORS[crust]);
  return candidates[hash % candidates.length] ?? 'yellowTile';
}
