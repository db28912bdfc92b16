import { execFileSync } from 'node:child_process';

type Element = { $: Record<string, string> };

const { android, ios } = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', NODE_ENV: 'production' },
    },
  ),
)._internal.modResults;
const { manifest } = android.manifest;

function listPermissions(mergeRule: string | undefined): string[] {
  return manifest['uses-permission']
    .filter((element: Element) => element.$['tools:node'] === mergeRule)
    .map((element: Element) => element.$['android:name'].replace('android.permission.', ''));
}

it('requests biometric permissions only', () => {
  expect(listPermissions(undefined)).toEqual(['USE_BIOMETRIC', 'USE_FINGERPRINT']);
});

it.each(['INTERNET', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'READ_MEDIA_IMAGES'])(
  'removes the %s permission that libraries declare',
  (permission) => {
    expect(listPermissions('remove')).toContain(permission);
  },
);

it('turns off automatic backup and device transfer on Android', () => {
  expect(manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
  });
});

it('builds SQLCipher on both platforms', () => {
  const key = 'expo.sqlite.useSQLCipher';
  expect(android.gradleProperties).toContainEqual({ type: 'property', key, value: 'true' });
  expect(ios.podfileProperties[key]).toBe('true');
});
