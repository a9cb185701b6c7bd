import type { Point } from '@weather/core/geo';
import { zoneNameAt } from '../geography';

// No time zone spans two countries, so the zone map also tells whose warnings apply, far from any town.
const ZONES = {
  met: /^(Europe\/Oslo|Arctic\/Longyearbyen)$/,
  nws: new RegExp(
    `^(${[
      'America/(New_York|Detroit|Chicago|Menominee|Denver|Boise|Phoenix|Los_Angeles)',
      'America/(Indiana|Kentucky|North_Dakota)/.+',
      'America/(Anchorage|Juneau|Sitka|Metlakatla|Yakutat|Nome|Adak)',
      'America/(Puerto_Rico|St_Thomas)',
      'Pacific/(Honolulu|Guam|Saipan|Pago_Pago)',
    ].join('|')})$`,
  ),
};

/** Whose warnings cover a point: MET's in Norway, the NWS's in the United States and its territories. */
export function issuerAt(point: Point): keyof typeof ZONES | null {
  const zone = zoneNameAt(point);
  return (['met', 'nws'] as const).find((issuer) => ZONES[issuer].test(zone)) ?? null;
}
