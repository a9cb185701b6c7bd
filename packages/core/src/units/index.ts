export * from './compass';
export * from './units';
