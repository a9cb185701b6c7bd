export type { Danger, DangerKind } from './dangers';
export * from './favourites';
export * from './outlook';
export type { Outing } from './outing';
export type { Factor, SportInputs } from './readings';
export type { Fault } from './rules';
export { type Finding, type Grade, gradeOf, TOP_SCORE } from './score';
export { shoreDirection } from './sea';
