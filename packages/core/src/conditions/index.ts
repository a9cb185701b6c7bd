export * from './codes';
export * from './precipitation';
export * from './traits';
