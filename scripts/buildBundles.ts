import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { findBundleProblems } from './findBundleProblems';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['android', 'ios'];

function exportBundles(): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // Linux has the Hermes compiler for x86-64 only.
  const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      ...platformArguments,
      '--source-maps',
      '--output-dir',
      OUTPUT_DIRECTORY,
      ...(canCompileBytecode ? [] : ['--no-bytecode']),
    ],
    { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1' } },
  );
}

function checkBundle(platform: string): string[] {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((fileName) => !fileName.endsWith('.map'));
  if (!bundleName) throw new Error(`No bundle was exported: directory=${directory}`);

  const bundlePath = join(directory, bundleName);
  const sizeBytes = statSync(bundlePath).size;
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  console.log(`${bundlePath}: ${(sizeBytes / 1e6).toFixed(2)} MB, ${sources.length} modules`);
  return findBundleProblems(sizeBytes, sources).map((problem) => `${platform}: ${problem}`);
}

exportBundles();
const problems = PLATFORMS.flatMap(checkBundle);
for (const problem of problems) console.error(problem);
process.exitCode = problems.length === 0 ? 0 : 1;
