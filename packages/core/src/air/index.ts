export * from './bands';
export * from './pollen';
export * from './pollutants';
