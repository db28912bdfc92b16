import { createI18n } from './createI18n';
import { en } from './en';
import { fr } from './fr';

function listMessages(resources, prefix = '') {
  return Object.entries(resources).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listMessages(value, `${prefix}${key}.`),
  );
}

function listKeys(resources) {
  return listMessages(resources)
    .map(([key]) => key)
    .sort();
}

it('has the same keys in both languages', () => {
  expect(listKeys(fr)).toEqual(listKeys(en));
});

it('uses only typographic apostrophes', () => {
  const messages = [...listMessages(en), ...listMessages(fr)];
  expect(messages.filter(([, text]) => text.includes("'"))).toEqual([]);
});

it.each([
  ['fr', 0, '0 écriture'],
  ['fr', 1200, '1\u202f200 écritures'],
  ['en', 0, '0 entries'],
])('pluralizes in %s a count of %i as %j', (language, count, expectedText) => {
  expect(createI18n(language).t('common.entryCount', { count })).toBe(expectedText);
});

it('puts a no-break space before French punctuation', () => {
  expect(createI18n('fr').t('common.discardChanges.title')).toBe(
    'Abandonner les modifications\u00a0?',
  );
});
