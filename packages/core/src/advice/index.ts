export * from './bands';
export { conditionNow, RAIN_RATES } from './conditionNow';
export * from './rainRisk';
export * from './strip';
export * from './timeline';
export * from './yesterday';
