export type Provider = 'open-meteo' | 'met' | 'nws';

/** The time limits let a request try one provider after another inside the app's ten seconds. */
export const PRODUCTS = {
  'open-meteo-forecast': { provider: 'open-meteo', timeoutMs: 3500 },
  'open-meteo-air': { provider: 'open-meteo', timeoutMs: 6000 },
  'open-meteo-marine': { provider: 'open-meteo', timeoutMs: 4000 },
  'open-meteo-geocoder': { provider: 'open-meteo', timeoutMs: 3000 },
  'met-forecast': { provider: 'met', timeoutMs: 4000 },
  'met-nowcast': { provider: 'met', timeoutMs: 2000 },
  'met-alerts': { provider: 'met', timeoutMs: 5000 },
  'nws-alerts': { provider: 'nws', timeoutMs: 5000 },
} as const satisfies Record<string, { provider: Provider; timeoutMs: number }>;

export type Product = keyof typeof PRODUCTS;
