import type { Sport } from '../device';
import type { SportOutlook } from './outlook';

/** Among equal scores, the rarer treat comes first, and then what more people do. */
const TIE_ORDER: Sport[] = ['skiing', 'surfing', 'running', 'cycling', 'hiking', 'golf', 'fishing'];

/** The user's own sports and then the others, each in the usual order. */
export const favouritesFirst = (
  outlooks: readonly SportOutlook[],
  favourites: readonly Sport[],
): SportOutlook[] =>
  [...outlooks].sort((a, b) => Number(favourites.includes(b.sport)) - Number(favourites.includes(a.sport)));

/** The user's sports, or all of them if none is chosen, the highest score first. */
export function bestFirst(outlooks: readonly SportOutlook[], favourites: readonly Sport[]): SportOutlook[] {
  const scoreOf = ({ next }: SportOutlook): number => next?.score ?? -1;
  return outlooks
    .filter(({ sport }) => favourites.length === 0 || favourites.includes(sport))
    .sort((a, b) => scoreOf(b) - scoreOf(a) || TIE_ORDER.indexOf(a.sport) - TIE_ORDER.indexOf(b.sport));
}
