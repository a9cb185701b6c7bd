export type Provider = 'open-meteo' | 'met' | 'nws';

interface ProductRules {
  provider: Provider;
  /** How long a call may queue for its turn. Short where there is another source to try. */
  waitMs: number;
  timeoutMs: number;
  /** Set on products that give way when Open-Meteo's budget is short: the pressure at which they stop. */
  yieldsAt?: number;
}

const RULES = {
  'open-meteo-forecast': { provider: 'open-meteo', waitMs: 2000, timeoutMs: 5000, yieldsAt: 0.9 },
  'open-meteo-air': { provider: 'open-meteo', waitMs: 6000, timeoutMs: 5000 },
  'open-meteo-marine': { provider: 'open-meteo', waitMs: 6000, timeoutMs: 5000 },
  'open-meteo-geocoder': { provider: 'open-meteo', waitMs: 500, timeoutMs: 3000, yieldsAt: 0.6 },
  'met-forecast': { provider: 'met', waitMs: 7000, timeoutMs: 5000 },
  'met-nowcast': { provider: 'met', waitMs: 500, timeoutMs: 2000 },
  'met-alerts': { provider: 'met', waitMs: 3000, timeoutMs: 5000 },
  'nws-alerts': { provider: 'nws', waitMs: 3000, timeoutMs: 5000 },
} satisfies Record<string, ProductRules>;

export type Product = keyof typeof RULES;
export const PRODUCTS: Record<Product, ProductRules> = RULES;
