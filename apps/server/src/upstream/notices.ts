import type { Log } from '../log';
import type { FailureReason } from './errors';
import type { Product } from './products';

const PAUSED = {
  throttled: 'A provider has asked us to slow down. Calls to it are paused.',
  blocked: 'A provider has refused us. Calls to it are paused. Check CONTACT and OPEN_METEO_KEY.',
};

/** Tells the operator about the providers, without repeating itself. */
export class Notices {
  private readonly said = new Set<string>();

  constructor(private readonly log: Log) {}

  failed(product: Product, reason: FailureReason): void {
    this.log.debug({ product, reason }, 'A call to a provider failed.');
    if (reason === 'unreachable' || reason === 'timeout') {
      this.once(
        'A weather provider cannot be reached. To try the app without a network, run `npm run demo` or add --demo.',
      );
    } else if (reason === 'rejected') {
      this.once(`${product} rejected a request. Check the provider's address and key in the settings.`);
    }
  }

  paused(product: Product, reason: keyof typeof PAUSED, pauseMs: number): void {
    this.log.warn({ product, pauseSeconds: Math.ceil(pauseMs / 1000) }, PAUSED[reason]);
  }

  deprecated(product: Product): void {
    this.once(`The provider is about to withdraw this version of ${product}. Update this server.`);
  }

  private once(message: string): void {
    if (!this.said.has(message)) this.log.warn(message);
    this.said.add(message);
  }
}
