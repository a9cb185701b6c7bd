export * from './bands';
export * from './pollen';
export * from './pollutants';
export * from './airNow';
export * from './cleanestHours';
export * from './pollenOutlook';
