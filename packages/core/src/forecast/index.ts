export * from './compose';
export * from './current';
export * from './dayCondition';
export * from './days';
export * from './feelsLike';
export * from './hours';
export * from './weatherNow';
