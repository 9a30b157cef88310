// Hermes has no `Intl.PluralRules`, and i18next reads it during initialization.
import 'intl-pluralrules';
import { createInstance, type TFunction } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { LANGUAGES, type Language } from '../../domain/text';
import { arStrings } from './arStrings';
import { enStrings } from './enStrings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof enStrings };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: enStrings }, ar: { translation: arStrings } },
  lng: 'en',
  fallbackLng: 'en',
  supportedLngs: LANGUAGES,
  initAsync: false,
  interpolation: { escapeValue: false, skipOnVariables: true },
});

/** Returns a translate function for `language`, independent of the interface language. */
export function getTranslator(language: Language): TFunction {
  return i18n.getFixedT(language);
}
