import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { collectLicenses } from './collectLicenses';

const OUTPUT_PATH = join(__dirname, '../src/screens/settings/licenses.json');

writeFileSync(OUTPUT_PATH, `${JSON.stringify(collectLicenses(), null, 2)}\n`);
