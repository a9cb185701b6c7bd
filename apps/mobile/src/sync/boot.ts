import { type Place, PlaceSchema, type Settings, SettingsSchema } from '@weather/core/device';
import * as v from 'valibot';
import { defaultSettings } from '@/data/defaults';
import { readDocument } from '@/data/documents';
import { storage } from '@/data/storage';
import { chooseLanguage } from '@/i18n/languages';
import { loadTranslator } from '@/i18n/translator';
import { devicePreferences } from '@/platform/device';
import { createVoice } from '@/wording/voice';
import { useStore } from './store';

export const readPlaces = (text?: string | null): Place[] =>
  text ? readDocument(v.array(PlaceSchema), text) : [];

export const readSettings = (text?: string | null): Settings =>
  text ? readDocument(SettingsSchema, text) : defaultSettings(devicePreferences());

/** Brings the store in line with the database and the device. Needs no screen, and may be called again. */
export async function boot(): Promise<void> {
  const [placesText, settingsText] = await Promise.all([storage.get('places'), storage.get('settings')]);
  const settings = readSettings(settingsText);
  const device = devicePreferences();
  const language = chooseLanguage(settings.language, device.locales);
  const loaded = useStore.getState().session?.translator;
  const translator = loaded?.locale === language ? loaded : await loadTranslator(language);
  const voice = createVoice(translator, settings, device);
  useStore.setState({
    session: { places: readPlaces(placesText), settings, translator, voice },
    now: Date.now(),
  });
}
