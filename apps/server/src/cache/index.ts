export * from './dataCache';
export * from './dataStore';
export * from './replyCache';
