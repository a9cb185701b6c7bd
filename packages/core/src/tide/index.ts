export * from './curve';
export * from './range';
export * from './turningPoints';
