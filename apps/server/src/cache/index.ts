export * from './dataCache';
export * from './replyCache';
