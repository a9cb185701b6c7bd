import { type DestinationStream, type Logger, pino } from 'pino';
import type { Settings } from './settings';

export type Log = Logger;

/** An error's message may quote a query or an address, so only its kind and its place in the code are kept. */
function describeError(error: Error & { code?: string }): object {
  const frames = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.name,
    code: error.code,
    stack: frames.filter((line) => /^\s+at /.test(line)).join('\n'),
  };
}

/** One JSON line for each event. Requests are counted in the metrics and never logged. */
export const createLog = (settings: Settings, destination?: DestinationStream): Log =>
  pino(
    {
      level: settings.LOG_LEVEL,
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
      serializers: { err: describeError },
    },
    destination,
  );
