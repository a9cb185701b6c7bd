import { type Figure, turnBetween } from '../math';
import type { Tide } from '../schema';
import { hasAlmostNoTide, tideReader } from '../tide';
import { floorTo, HOUR_MS, toMs } from '../time';
import type { Slot } from './slots';

/** `tide` is 1 rising and −1 falling. The two directions are 0° straight off the sea and 180° off the land. */
export type SeaFactor = 'tide' | 'waves' | 'wavePeriod' | 'waveDirection' | 'seaTemperature' | 'shoreWind';

type SeaReadings = Partial<Record<SeaFactor, Figure>>;

const ONSHORE_WITHIN_DEG = 60;
const OFFSHORE_FROM_DEG = 120;

export type ShoreDirection = 'onshore' | 'crossShore' | 'offshore';

export function shoreDirection(angleDeg: number): ShoreDirection {
  if (angleDeg <= ONSHORE_WITHIN_DEG) return 'onshore';
  return angleDeg < OFFSHORE_FROM_DEG ? 'crossShore' : 'offshore';
}

/** Reads the sea for any hour. Inland there is nothing to read, and the open sea's waves miss a harbour. */
export function seaReader(tide: Tide | 'inland' | null): (slot: Slot) => SeaReadings {
  if (tide === 'inland') return () => ({});
  if (tide === null) return () => ({ tide: null, waves: null });

  const waterAt = tideReader(tide);
  const isTidal = !hasAlmostNoTide(tide);
  const wavesAt = new Map(tide.waves.map((waves) => [toMs(waves.time), waves]));
  const { seawardBearingDeg: seaward } = tide;
  const offSeaward = (fromDeg: Figure | undefined): Figure =>
    fromDeg == null || seaward === null ? null : Math.abs(turnBetween(seaward, fromDeg));

  return ({ from, to, hour }) => {
    const water = waterAt((from + to) / 2);
    const stage = { tide: isTidal ? water && (water.rising ? 1 : -1) : undefined };
    if (tide.sheltered) return stage;
    const waves = wavesAt.get(floorTo(from, HOUR_MS));
    return {
      ...stage,
      waves: waves?.heightM ?? null,
      wavePeriod: waves?.periodS,
      waveDirection: waves && offSeaward(waves.dirDeg),
      seaTemperature: waves?.seaTempC,
      shoreWind: offSeaward(hour.windDirDeg),
    };
  };
}
