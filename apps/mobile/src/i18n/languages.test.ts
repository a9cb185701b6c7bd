import { msg, plural } from '@lingui/core/macro';
import { chooseLanguage, chooseLocale } from './languages';
import { loadTranslator } from './translator';

const locales = (...tags) => tags.map((tag) => ({ language: tag.slice(0, 2), region: tag.slice(3) }));

test('"system" is the first language on the device’s list that the app speaks', () => {
  expect(chooseLanguage('system', locales('nb-NO', 'de-DE', 'en-GB'))).toBe('de');
  expect(chooseLanguage('system', locales('nb-NO'))).toBe('en');
  expect(chooseLanguage('ja', locales('de-DE'))).toBe('ja');
});

test('numbers and dates take the region that the device gives for that language', () => {
  expect(chooseLocale('pt', locales('en-US', 'pt-BR'))).toBe('pt-BR');
  expect(chooseLocale('de', locales('fr-CH'))).toBe('de-CH');
  expect(chooseLocale('zh', locales('zh-TW'))).toBe('zh');
});

test('plurals work without the Intl that Hermes lacks', async () => {
  const russian = await loadTranslator('ru');
  const form = (count) =>
    russian._(msg`${plural(count, { one: 'one', few: 'few', many: 'many', other: 'other' })}`);
  expect([21, 3, 5].map(form)).toEqual(['one', 'few', 'many']);
});
