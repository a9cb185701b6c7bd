import { ProviderError } from './errors';
import type { Product } from './products';

export interface ProviderReply {
  status: number;
  headers: Headers;
  text: string;
}

export interface Call<Value> {
  product: Product;
  url: string;
  headers?: Record<string, string>;
  /** What the provider charges for it. 1 unless given. */
  weight?: number;
  /** Statuses besides 200 that are answers and not failures. */
  accepts?: readonly number[];
  /** Throws for a broken or empty reply, which then counts as the provider's failure. */
  read: (reply: ProviderReply) => Value;
}

export interface Upstream {
  /** Rejects with a ProviderError only. */
  ask<Value>(call: Call<Value>): Promise<Value>;
}

/** Makes one call. The causes of failures are dropped, since they quote addresses and bodies. */
export async function send<Value>(call: Call<Value>, userAgent: string, timeoutMs: number): Promise<Value> {
  const signal = AbortSignal.timeout(timeoutMs);
  let reply: ProviderReply;
  try {
    const response = await fetch(call.url, { headers: { 'user-agent': userAgent, ...call.headers }, signal });
    reply = { status: response.status, headers: response.headers, text: await response.text() };
  } catch {
    throw new ProviderError(signal.aborted ? 'timeout' : 'unreachable');
  }
  if (reply.status !== 200 && !call.accepts?.includes(reply.status)) {
    throw new ProviderError('status');
  }
  try {
    return call.read(reply);
  } catch {
    throw new ProviderError('unreadable');
  }
}
