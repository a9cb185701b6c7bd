export * from './instant';
export * from './local';
export * from './zoneRules';
