/** The top of each state's significant wave height in metres: WMO code table 3700, with its ends merged. */
const SEA_STATES = [
  ['calm', 0.1],
  ['smooth', 0.5],
  ['slight', 1.25],
  ['moderate', 2.5],
  ['rough', 4],
  ['veryRough', 6],
] as const;

export type SeaState = (typeof SEA_STATES)[number][0] | 'high';

export const seaState = (waveHeightM: number): SeaState =>
  SEA_STATES.find(([, top]) => waveHeightM <= top)?.[0] ?? 'high';
