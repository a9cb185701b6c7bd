import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { type Grade, gradeOf, type SportOutlook } from '@weather/core/activities';
import type { Sport } from '@weather/core/device';
import { formatNumber } from './figures';
import { reasonFor } from './sportReasons';
import type { Voice } from './voice';

const NAMES: Record<Sport, MessageDescriptor> = {
  golf: msg({ message: 'Golf', context: 'sport' }),
  running: msg({ message: 'Running', context: 'sport' }),
  fishing: msg({ message: 'Fishing', context: 'sport' }),
  cycling: msg({ message: 'Cycling', context: 'sport' }),
  hiking: msg({ message: 'Hiking', context: 'sport' }),
  surfing: msg({ message: 'Surfing', context: 'sport' }),
  skiing: msg({ message: 'Skiing', context: 'sport' }),
};

const GRADES: Record<Grade, MessageDescriptor> = {
  poor: msg({ message: 'Poor', context: 'conditions for a sport' }),
  fair: msg({ message: 'Fair', context: 'conditions for a sport' }),
  good: msg({ message: 'Good', context: 'conditions for a sport' }),
  great: msg({ message: 'Great', context: 'conditions for a sport' }),
};

const BEST_BETS: Record<Sport, MessageDescriptor> = {
  golf: msg`Your best bet is a round of golf`,
  running: msg`Your best bet is a run`,
  fishing: msg`Your best bet is fishing`,
  cycling: msg`Your best bet is a bike ride`,
  hiking: msg`Your best bet is a hike`,
  surfing: msg`Your best bet is a surf`,
  skiing: msg`Your best bet is skiing`,
};

export const sportName = (voice: Voice, sport: Sport): string => voice.say(NAMES[sport]);

export const gradeName = (voice: Voice, score: number): string => voice.say(GRADES[gradeOf(score)]);

/** "8 out of 10, Great" */
export function spokenScore(voice: Voice, points: number): string {
  const score = formatNumber(voice, points);
  const grade = gradeName(voice, points);
  return voice.say(
    msg({ message: `${score} out of 10, ${grade}`, comment: 'grade is Poor, Fair, Good or Great' }),
  );
}

/** "Golf: 8 out of 10, Great", or why it has no score. */
export function sportScoreLine(voice: Voice, outlook: SportOutlook): string {
  const name = sportName(voice, outlook.sport);
  const value = outlook.next ? spokenScore(voice, outlook.next.score) : reasonFor(voice, outlook);
  return voice.say(msg({ message: `${name}: ${value}`, comment: 'A label and its value' }));
}

/** One sentence for the user's sports, or for all of them, from the one that scores highest. */
export function sportsVerdict(voice: Voice, best: SportOutlook, hasFavourites: boolean): string {
  const { sport, next } = best;
  if (!next || next.danger) return reasonFor(voice, best);
  switch (gradeOf(next.score)) {
    case 'poor':
      return voice.say(hasFavourites ? msg`Poor conditions for your sports` : msg`Poor conditions for sport`);
    case 'fair':
      return voice.say(
        hasFavourites ? msg`Only fair conditions for your sports` : msg`Only fair conditions for sport`,
      );
    default:
      return voice.say(BEST_BETS[sport]);
  }
}
