import type { Sport } from '../device';
import type { Figure } from '../math';
import { DANGER_CAPS, type DangerKind, dangersIn } from './dangers';
import type { Factor, SportHour } from './readings';
import { type Fault, penaltyOf } from './rules';
import { SPORT_RULES } from './sports';

export const TOP_SCORE = 10;

export type Grade = 'poor' | 'fair' | 'good' | 'great';

export function gradeOf(score: number): Grade {
  if (score >= 8) return 'great';
  if (score >= 6) return 'good';
  return score >= 4 ? 'fair' : 'poor';
}

export interface Finding {
  factor: Factor;
  /** Null when it is missing. */
  value: Figure;
  fault: Fault | null;
  /** What it took from the score. Once that is zero, a fault costs nothing more. */
  cost: number;
}

/** The top score, less every finding's cost and the danger's, is the score. */
export interface HourScore {
  hour: SportHour;
  score: number;
  /** The dearest first. */
  findings: Finding[];
  danger: { kind: DangerKind; cost: number } | null;
}

/** Each factor that applies, with the penalty of its dearest row. */
function judge(sport: Sport, hour: SportHour): Finding[] {
  const findings = new Map<Factor, Finding>();
  for (const rule of SPORT_RULES[sport]) {
    const { factor } = rule;
    const value = hour.readings[factor];
    const cost = Math.min(TOP_SCORE, penaltyOf(rule, hour));
    if (value === undefined || cost <= (findings.get(factor)?.cost ?? -1)) continue;
    findings.set(factor, { factor, value, fault: cost > 0 ? rule.fault : null, cost });
  }
  return [...findings.values()].sort((a, b) => b.cost - a.cost);
}

export function scoreHour(sport: Sport, hour: SportHour): HourScore {
  let left = TOP_SCORE;
  const findings = judge(sport, hour).map((finding) => {
    const cost = Math.min(left, finding.cost);
    left -= cost;
    return { ...finding, cost };
  });
  const [danger] = dangersIn(sport, [hour]);
  const cap = danger ? DANGER_CAPS[danger.kind] : TOP_SCORE;
  const score = Math.min(left, cap);
  return {
    hour,
    score,
    findings,
    danger: danger && cap < TOP_SCORE ? { kind: danger.kind, cost: left - score } : null,
  };
}
