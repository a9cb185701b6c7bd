export type { Shortage } from './budget';
export type { ProviderReply, Upstream } from './call';
export * from './errors';
export * from './providers';
export * from './windows';
