import * as v from 'valibot';

/** A language tag such as `pt` or `pt-BR`, read as its bare code. English when missing or empty. */
export const LanguageParameter = v.optional(
  v.pipe(
    v.string('must be given once'),
    v.trim(),
    v.regex(/^([A-Za-z]{2,3}([-_][A-Za-z\d]{1,8}){0,4})?$/, 'must be a language code such as en or pt-BR'),
    v.transform((tag) => tag.replace(/[-_].*/, '').toLowerCase() || 'en'),
  ),
  'en',
);
