import '@/i18n/plurals';
import { setupI18n } from '@lingui/core';
import { createVoice } from '@/wording/voice';

const METRIC = { tempUnit: 'C', windUnit: 'ms', pressureUnit: 'hPa', precipUnit: 'mm' };

/** English words, metric and 24 hours unless changed. Pass `messages` from a catalogue for other words. */
export function testVoice({ language = 'en', region = 'GB', hour12 = false, messages = {}, ...units } = {}) {
  const translator = setupI18n({ locale: language, messages: { [language]: messages } });
  return createVoice(translator, { ...METRIC, ...units }, { locales: [{ language, region }], hour12 });
}
