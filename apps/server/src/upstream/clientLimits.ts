import ipaddr from 'ipaddr.js';
import { createHash } from 'node:crypto';
import type { Charge } from './ledger';
import { windowEnd } from './windows';

/** Of Open-Meteo's daily budget. Forecasts stop sooner, since MET can give those and not air or sea. */
const DAILY_SHARE = { all: 0.1, yielding: 0.07 };
/** So that a very small budget is still of use to the one person who set it. */
const MIN_DAILY_CALLS = 100;
/** 24 bits: enough to tell clients apart, and too few to find an address from. */
const NAME_LENGTH = 6;

/** An IPv6 subscriber has a whole /64 to choose from. */
function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}

/** What a client is counted under. It changes every day. */
export const clientName = (address: string, now: number): string =>
  createHash('sha256')
    .update(`${windowEnd('day', now)} ${networkOf(address)}`)
    .digest('hex')
    .slice(0, NAME_LENGTH);

/** One of the requests that a client may make in a minute. */
export const requestCharge = (client: string, limit: number, now: number): Charge => ({
  name: `requests:${client}`,
  endsAt: windowEnd('minute', now),
  amount: 1,
  limit,
  reason: 'client-limit',
});

export const shareCharge = (
  client: string,
  call: { weight: number; yields: boolean },
  dailyCalls: number,
  now: number,
): Charge => ({
  name: `share:${client}`,
  endsAt: windowEnd('day', now),
  amount: call.weight,
  limit: Math.max(MIN_DAILY_CALLS, dailyCalls * DAILY_SHARE[call.yields ? 'yielding' : 'all']),
  reason: 'client-share',
});
