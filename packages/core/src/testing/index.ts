export * from './air';
export * from './tide';
export * from './weather';
