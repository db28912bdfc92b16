// Hermes has no Intl.PluralRules, without which i18next treats French zero as plural.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Language } from '../domain/text';
import { en } from './en';
import { fr } from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    resources: { en: { translation: en }, fr: { translation: applyFrenchSpacing(fr) } },
    // React Native renders text as is, so HTML escaping would show its entities.
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** The French resources use ordinary spaces; around punctuation they must not break the line. */
function applyFrenchSpacing(resources: object): object {
  return Object.fromEntries(
    Object.entries(resources).map(([key, value]: [string, string | object]) => [
      key,
      typeof value === 'string'
        ? value.replace(/ (?=[:;?!»%])/g, '\u00a0').replace(/« /g, '«\u00a0')
        : applyFrenchSpacing(value),
    ]),
  );
}
