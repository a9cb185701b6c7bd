import type { PollenType } from '../schema';

/** From least to most. */
export const POLLEN_LEVELS = ['none', 'low', 'moderate', 'high'] as const;
export type PollenLevel = (typeof POLLEN_LEVELS)[number];

const TREES_AND_GRASS = { moderate: 10, high: 50 };
const WEEDS = { moderate: 5, high: 20 };

/** Where each level starts, in grains/m³. */
const POLLEN_EDGES: Record<PollenType, { moderate: number; high: number }> = {
  birch: TREES_AND_GRASS,
  alder: TREES_AND_GRASS,
  olive: TREES_AND_GRASS,
  grass: TREES_AND_GRASS,
  ragweed: WEEDS,
  mugwort: WEEDS,
};

export function pollenLevel(type: PollenType, grains: number): PollenLevel {
  const { moderate, high } = POLLEN_EDGES[type];
  if (grains >= high) return 'high';
  if (grains >= moderate) return 'moderate';
  return grains > 0 ? 'low' : 'none';
}
