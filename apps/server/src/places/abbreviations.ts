/** Usual names for a country besides its own and its two-letter code, folded. */
export const COUNTRY_NICKNAMES: Record<string, string[]> = {
  AE: ['uae'],
  CD: ['drc'],
  CI: ['ivory coast'],
  CZ: ['czech republic'],
  GB: ['uk', 'great britain', 'britain'],
  KR: ['korea'],
  MM: ['burma'],
  NL: ['holland', 'the netherlands'],
  TR: ['turkey'],
  US: ['usa', 'america', 'united states of america'],
};

/** Postal abbreviations, where GeoNames' code for the region is a number. */
export const REGION_ABBREVIATIONS: Record<string, string> = {
  Alberta: 'ab',
  'British Columbia': 'bc',
  Manitoba: 'mb',
  'New Brunswick': 'nb',
  'Newfoundland and Labrador': 'nl',
  'Northwest Territories': 'nt',
  'Nova Scotia': 'ns',
  Nunavut: 'nu',
  Ontario: 'on',
  'Prince Edward Island': 'pe',
  Quebec: 'qc',
  Saskatchewan: 'sk',
  Yukon: 'yt',
  'Australian Capital Territory': 'act',
  'New South Wales': 'nsw',
  'Northern Territory': 'nt',
  Queensland: 'qld',
  'South Australia': 'sa',
  Tasmania: 'tas',
  Victoria: 'vic',
  'Western Australia': 'wa',
};
