import { type Grade, gradeOf } from '@weather/core/activities';
import type { Figure } from '@weather/core/math';
import type { Tone } from '@/ui';

const TONES: Record<Grade, Tone> = { poor: 'severe', fair: 'moderate', good: 'fair', great: 'good' };

export const scoreTone = (score: Figure): Tone => (score === null ? 'neutral' : TONES[gradeOf(score)]);
