export * from './air';
export * from './forecast';
export * from './local';
export * from './sea';
export { nearestSampleTown, searchSampleTowns, STORMY_TOWN } from './towns';
export * from './warnings';
