export * from './curve';
export * from './range';
export * from './turningPoints';
export * from './outlook';
export * from './seaState';
