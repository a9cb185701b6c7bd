import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';

const route = (endpoint) => `${process.env.EXPO_PUBLIC_BACKEND_URL}/v1/${endpoint}`;
const sample = () => require('@weather/core/sample');
const asReal = (body, source) => body && { ...body, source };

/** `body` may be a function of the point and the request, and may give a whole response. Null gives 204. */
const answer = (endpoint, body) =>
  http.get(route(endpoint), async ({ request }) => {
    const query = new URL(request.url).searchParams;
    const point = { latitude: Number(query.get('lat')), longitude: Number(query.get('lon')) };
    const result = typeof body === 'function' ? await body(point, request) : body;
    if (result instanceof Response) return result;
    return result === null ? new HttpResponse(null, { status: 204 }) : HttpResponse.json(result);
  });

/** The stand-in backend. Until a test says otherwise, it serves sample weather labelled as real. */
export const server = setupServer(
  http.get('*/healthz', () => HttpResponse.json({ sample: false })),
  answer('forecast', (point) => asReal(sample().localSampleForecast(point, Date.now()), 'open-meteo')),
  answer('air', (point) => asReal(sample().sampleAir(point, Date.now()), 'open-meteo')),
  answer('tide', (point) => asReal(sample().localSampleTide(point, Date.now()), 'open-meteo')),
  answer('warnings', () => ({ fetchedAt: new Date().toISOString(), source: null, warnings: [] })),
  answer('places', (point, request) => {
    const text = new URL(request.url).searchParams.get('q');
    const { searchSampleTowns, nearestSampleTown } = sample();
    return text === null ? [{ ...nearestSampleTown(point), ...point }] : searchSampleTowns(text, Date.now());
  }),
);

export const reply = (endpoint, body) => server.use(answer(endpoint, body));

export const fail = (endpoint, status = 503) => reply(endpoint, () => new HttpResponse(null, { status }));

let offline = false;
const noConnection = http.all('*', () => (offline ? HttpResponse.error() : undefined));

export function goOffline() {
  offline = true;
  server.use(noConnection);
}

export function goOnline() {
  offline = false;
}

let seen = [];
server.events.on('request:start', ({ request }) => seen.push(new URL(request.url)));
beforeEach(() => {
  seen = [];
});

/** The URLs asked for in this test. */
export const requests = (endpoint) =>
  seen.filter(({ pathname }) => !endpoint || pathname === `/v1/${endpoint}`);
