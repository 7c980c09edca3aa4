import { createInstance } from 'i18next';

import en from '../locales/en.json';
import es from '../locales/es.json';

const RESOURCES = { en: { translation: en }, es: { translation: es } };
const FALLBACK_LANGUAGE = 'en';

const i18n = createInstance();
i18n.init({
  resources: RESOURCES,
  lng: FALLBACK_LANGUAGE,
  initAsync: false,
  // The result is rendered as text, never as HTML.
  interpolation: { escapeValue: false },
});

const TRANSLATORS = { en: i18n.getFixedT('en'), es: i18n.getFixedT('es') };

/** Returns the `t` function of `language`. */
export function getTranslator(language) {
  return TRANSLATORS[language];
}

/** Resolves the setting "system" to the first supported entry of `deviceLanguageCodes`. */
export function resolveLanguage(languageSetting, deviceLanguageCodes) {
  if (languageSetting !== 'system') return languageSetting;
  return deviceLanguageCodes.find((code) => code in RESOURCES) ?? FALLBACK_LANGUAGE;
}
