export * from './place';
export * from './settings';
