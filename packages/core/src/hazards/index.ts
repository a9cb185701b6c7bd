export * from './hazardHours';
export * from './hazards';
export * from './table';
export * from './thresholdSteps';
