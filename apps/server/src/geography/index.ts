export * from './towns';
export * from './zones';
