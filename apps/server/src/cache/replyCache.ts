import { floorTo } from '@weather/core/time';
import { LRUCache } from 'lru-cache';
import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';

const SECOND_MS = 1000;
const MAX_BYTES = 96 * 2 ** 20;
/** An entry's headers, key and bookkeeping, roughly. */
const ENTRY_BYTES = 1200;

/** A reply that is ready to send. */
export interface ReadyReply {
  /** Null for 204. */
  gzip: Buffer | null;
  etag: string;
  lastModified: string;
  expires: string;
  freshUntil: number;
}

interface Made {
  body: unknown;
  freshUntil: number;
  expiresAt?: number;
}

const httpDate = (ms: number): string => new Date(ms).toUTCString();

function prepare({ body, freshUntil, expiresAt = freshUntil }: Made, previous?: ReadyReply): ReadyReply {
  const gzip = body === null ? null : gzipSync(JSON.stringify(body));
  const etag = `W/"${createHash('sha1')
    .update(gzip ?? '')
    .digest('base64url')}"`;
  // A date counts in seconds, so a body that changes twice within one takes the next.
  const changedAt = Math.max(
    floorTo(Date.now(), SECOND_MS),
    previous ? Date.parse(previous.lastModified) + SECOND_MS : 0,
  );
  const lastModified = previous?.etag === etag ? previous.lastModified : httpDate(changedAt);
  return { gzip, etag, lastModified, expires: httpDate(expiresAt), freshUntil };
}

export class ReplyCache {
  private readonly replies = new LRUCache<string, ReadyReply>({
    maxSize: MAX_BYTES,
    sizeCalculation: ({ gzip }) => (gzip?.length ?? 0) + ENTRY_BYTES,
  });

  fresh(key: string): ReadyReply | undefined {
    const reply = this.replies.get(key);
    return reply && reply.freshUntil > Date.now() ? reply : undefined;
  }

  store(key: string, made: Made): ReadyReply {
    const reply = prepare(made, this.replies.peek(key));
    this.replies.set(key, reply);
    return reply;
  }
}
