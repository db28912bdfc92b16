import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../package.json';

interface LicenseNotice {
  name: string;
  /** An SPDX expression. */
  license: string;
  text: string;
}

const MODULES_DIRECTORY = join(__dirname, '../node_modules');
const SQLCIPHER_SOURCE_PATH = join(MODULES_DIRECTORY, 'expo-sqlite/vendor/sqlcipher/sqlite3.c');
const SQLCIPHER_NOTICE_PATTERN = /Copyright \(c\) [\d-]+,? ZETETIC[^]*?SUCH DAMAGE\./i;

/** The notices of the dependencies in package.json, and of the SQLCipher inside expo-sqlite. */
export function collectLicenses(): LicenseNotice[] {
  return [...Object.keys(dependencies).map(readPackageNotice), readSqlCipherNotice()];
}

function readPackageNotice(name: string): LicenseNotice {
  const directory = join(MODULES_DIRECTORY, name);
  const readText = (fileName: string): string => readFileSync(join(directory, fileName), 'utf8');
  const { license } = JSON.parse(readText('package.json')) as { license: string };
  const texts = readdirSync(directory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .sort()
    .map(readText);
  if (texts.length === 0) throw new Error(`License file not found: package=${name}`);
  return { name, license, text: unwrapParagraphs(texts.join('\n\n')) };
}

function readSqlCipherNotice(): LicenseNotice {
  const [comment] =
    SQLCIPHER_NOTICE_PATTERN.exec(readFileSync(SQLCIPHER_SOURCE_PATH, 'utf8')) ?? [];
  if (!comment) throw new Error(`License notice not found: path=${SQLCIPHER_SOURCE_PATH}`);
  const text = unwrapParagraphs(comment.replace(/^\*\*/gm, ''));
  return { name: 'SQLCipher', license: 'BSD-3-Clause', text };
}

/** License files are wrapped at 80 columns, which is wider than a phone. */
function unwrapParagraphs(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}
