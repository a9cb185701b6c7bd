import { lerp, round } from '@weather/core/math';

/** The share of UV that each sky lets through in the US EPA's UV index, at a typical cover for that sky. */
const CLEAR = { cloudPct: 0, share: 1 };
const SKIES = [
  CLEAR,
  { cloudPct: 45, share: 0.89 }, // scattered
  { cloudPct: 75, share: 0.73 }, // broken
  { cloudPct: 100, share: 0.31 }, // overcast
];

/** MET's UV is for a clear sky, whatever the forecast. */
export function uvUnderCloud(clearSkyUv: number, cloudPct: number): number {
  const below = SKIES.findLast((sky) => sky.cloudPct <= cloudPct) ?? CLEAR;
  const above = SKIES.find((sky) => sky.cloudPct > cloudPct);
  const share = above
    ? lerp(below.share, above.share, (cloudPct - below.cloudPct) / (above.cloudPct - below.cloudPct))
    : below.share;
  return round(clearSkyUv * share, 1);
}
