export * from './air';
export * from './fields';
export * from './forecast';
export * from './places';
export * from './problem';
export * from './tide';
export * from './warnings';
export * from './zone';
