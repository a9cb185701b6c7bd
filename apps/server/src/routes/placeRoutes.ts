import { pointKey, truncatePoint } from '@weather/core/geo';
import { AirSchema, TideSchema, WarningsSchema } from '@weather/core/schema';
import * as v from 'valibot';
import { airAt } from '../air';
import { tideAt } from '../tide';
import { warningsAt } from '../warnings';
import { LanguageParameter } from './language';
import { placesRoute } from './places';
import { defineRoute, numberParameter, pointRoute, type Route } from './route';

const airRoute = pointRoute({
  path: '/v1/air',
  summary: 'Air quality and pollen, hour by hour for up to four days',
  reply: AirSchema,
  answer: airAt,
});

const tideRoute = pointRoute({
  path: '/v1/tide',
  summary: 'The tide, waves and lie of the beach, from yesterday to a week ahead',
  reply: TideSchema,
  empty: 'The place is inland, or nothing is known of its sea',
  answer: tideAt,
});

const warningsRoute = defineRoute({
  path: '/v1/warnings',
  summary: 'Official warnings, in Norway and the United States',
  reply: WarningsSchema,
  query: v.object({
    lat: numberParameter(-90, 90),
    lon: numberParameter(-180, 180),
    language: LanguageParameter,
  }),
  key: ({ lat, lon, language }) => `${language} ${pointKey({ latitude: lat, longitude: lon })}`,
  answer: ({ lat, lon, language }, context) =>
    warningsAt(truncatePoint({ latitude: lat, longitude: lon }), language, context),
});

/** Every route of the API besides the forecast. */
export const PLACE_ROUTES: Route[] = [placesRoute, airRoute, tideRoute, warningsRoute];
