import { pbkdf2Sync } from 'node:crypto';
import { nodeCrypto } from '../../../test/fakes/nodeCrypto';
import { derivePassphrase } from './derivePassphrase';

const SALT = Uint8Array.from({ length: 16 }, (_, index) => index * 17);

it.each([
  ['an ASCII password', 'correct horse'],
  ['accents and emoji', 'clé d’été 🔑'],
  ['a password of one hash block', 'x'.repeat(128)],
  ['a password longer than one hash block', 'x'.repeat(129)],
])('equals the PBKDF2 of Node for %s', async (_name, password) => {
  const expectedPassphrase = pbkdf2Sync(password, SALT, 1000, 64, 'sha512').toString('hex');
  expect(await derivePassphrase(nodeCrypto, password, SALT)).toBe(expectedPassphrase);
});

it('gives the same passphrase for composed and decomposed accents', async () => {
  expect(await derivePassphrase(nodeCrypto, 'cafe\u0301 noir', SALT)).toBe(
    await derivePassphrase(nodeCrypto, 'caf\u00e9 noir', SALT),
  );
});
