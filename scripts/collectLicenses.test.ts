import shippedLicenses from '../src/screens/settings/licenses.json';
import { collectLicenses } from './collectLicenses';

it('ships the notice of every dependency (after a change, run `npm run licenses`)', () => {
  expect(shippedLicenses).toEqual(collectLicenses());
});

it.each([
  ['jschardet', 'GNU LESSER GENERAL PUBLIC LICENSE'],
  ['@expo-google-fonts/inter', 'SIL OPEN FONT LICENSE'],
  ['SQLCipher', 'Redistribution and use in source and binary forms'],
])('holds the license text of %s', (name, expectedText) => {
  expect(collectLicenses().find((notice) => notice.name === name)?.text).toContain(expectedText);
});
