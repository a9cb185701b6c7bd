import type { Route } from './route';

/** Every route of the API besides the forecast. */
export const PLACE_ROUTES: Route[] = [];
