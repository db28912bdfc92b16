export const LANGUAGES = ['fr', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language is named in itself, so that anyone can find their own. */
export const LANGUAGE_NAMES: Record<Language, string> = { fr: 'Français', en: 'English' };

/** French for a French locale, and English for any other. */
export function getLocaleLanguage(languageTag: string): Language {
  return languageTag.startsWith('fr') ? 'fr' : 'en';
}

export function collapseWhitespace(text: string): string {
  // A single space does not match, so most texts are not copied.
  return text.replace(/\s{2,}|[^\S ]/g, ' ').trim();
}

/** Lower case without accents or ligatures: the form in which searches and rules compare text. */
export function normalizeSearchText(text: string): string {
  const lowerCaseText = collapseWhitespace(text).toLowerCase();
  if (!/[^ -~]/.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/œ/g, 'oe')
    .replace(/æ/g, 'ae')
    .replace(/[‘’]/g, "'");
}
