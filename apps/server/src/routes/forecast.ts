import { ForecastSchema } from '@weather/core/schema';
import { toMs } from '@weather/core/time';
import { forecastAt } from '../forecast/forecastAt';
import { pointRoute } from './route';

export const forecastRoute = pointRoute({
  path: '/v1/forecast',
  summary: 'The weather now, by the quarter hour, by the hour and for the week',
  reply: ForecastSchema,
  answer: async (point, context) => {
    const { body, freshUntil } = await forecastAt(point, context);
    return { body, freshUntil, expiresAt: body.expiresAt ? toMs(body.expiresAt) : freshUntil };
  },
});
