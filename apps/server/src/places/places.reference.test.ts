import { duplicateKey } from '@weather/core/geo';
import { expect, it } from 'vitest';
import { referenceJson } from '../../test/recordings';
import { scriptedApp } from '../../test/scriptedProvider';

// Each recording's query, language and rightful first match.
const SEARCHES = {
  'london-comma-uk-empty-2026-05-24': ['London, UK', 'en', 'London'],
  'london-en-2026-05-24': ['London', 'en', 'London'],
  'malatya-tr-undated': ['Malatya', 'tr', 'Malatya'],
  'missing-fields-en-undated': ['Antarctica', 'en', 'Antarctica'],
  'new-en-2026-01-19': ['New', 'en', 'New York'],
  'sao-sebastiao-pt-undated': ['São Sebastião do Paraíso', 'pt', 'São Sebastião do Paraíso'],
  'tay-ninh-vi-undated': ['Tây Ninh', 'vi', 'Tây Ninh'],
};

it.each(referenceJson('recordings/open-meteo-geocoding'))(
  'joins %s with the gazetteer',
  async (name, body) => {
    const [q, language, first] = SEARCHES[name];
    const { json } = await scriptedApp(() => body);
    const matches = await json('/v1/places', { q, language, count: 100 });
    expect(matches[0].name).toBe(first);
    expect(new Set(matches.map(duplicateKey)).size).toBe(matches.length);
    // "New" has over a hundred better matches than the geocoder's hamlets.
    const expected = (body.results ?? []).filter(({ population }) => q !== 'New' || population > 100_000);
    for (const { name, timezone, admin1 } of expected) {
      expect(matches).toContainEqual(expect.objectContaining({ name, timezone, region: admin1 ?? null }));
    }
  },
);
