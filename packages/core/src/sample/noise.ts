import type { Point } from '../geo';
import { lerp } from '../math';
import { HOUR_MS } from '../time';

const SEED = 0x51ab7e;
/** Points in one square of this size share their weather systems. */
const REGION_DEG = 2;

/** Each thing that varies by chance, with the hours from one of its turns to the next. */
const PERIOD_HOURS = {
  system: 26,
  front: 7,
  airMass: 60,
  cloud: 4,
  burst: 1.5,
  instability: 22,
  damp: 30,
  breeze: 6,
  veer: 40,
  quarter: 0.4,
  smog: 36,
  swell: 34,
};
type Channel = keyof typeof PERIOD_HOURS;
const CHANNELS = Object.keys(PERIOD_HOURS);

/** Stirs a whole number into a 32-bit state. */
function stir(state: number, value: number): number {
  const mixed = Math.imul(state ^ value ^ (state >>> 15), 0x9e3779b1);
  return Math.imul(mixed ^ (mixed >>> 13), 0x2c1b3c6d) ^ (mixed >>> 16);
}

/** A smooth wander between −1 and 1 that depends only on the region, the channel and the time. */
export type Noise = (channel: Channel, ms: number) => number;

export function noiseAt({ latitude, longitude }: Point): Noise {
  const region = stir(stir(SEED, Math.floor(latitude / REGION_DEG)), Math.floor(longitude / REGION_DEG));
  return (channel, ms) => {
    const state = stir(region, CHANNELS.indexOf(channel));
    const knot = (index: number): number => stir(stir(state, index), SEED) / 2 ** 31;
    const position = ms / HOUR_MS / PERIOD_HOURS[channel];
    const index = Math.floor(position);
    return lerp(knot(index), knot(index + 1), (1 - Math.cos((position - index) * Math.PI)) / 2);
  };
}
