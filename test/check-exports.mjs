// Builds the production exports and checks what ships.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { before, test } from 'node:test';
import { exportApp, measureAndroidExport, runExpo } from '../dev/app-export.mjs';
import { REPOSITORY_ROOT } from '../dev/local-server.mjs';

const API_URL = 'https://dewsplit.example.org';
const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'build/exports');
const MAX_ANDROID_BYTE_COUNT = 7_500_000;

const readJson = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'));

function listBundledModules(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sourceMapNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.map'));
  return sourceMapNames.flatMap((fileName) => readJson(path.join(directory, fileName)).sources);
}

async function readNativeConfig() {
  const { stdout } = await runExpo(['config', '--type', 'introspect', '--json'], {
    apiUrl: API_URL,
  });
  return JSON.parse(stdout)._internal.modResults;
}

before(() =>
  exportApp({
    platform: 'all',
    apiUrl: API_URL,
    outputDirectory: OUTPUT_DIRECTORY,
    flags: ['--source-maps'],
  }),
);

for (const platform of ['ios', 'android', 'web']) {
  test(`the ${platform} export holds the app and nothing from dev/ or test/`, () => {
    const modules = listBundledModules(platform);
    assert.ok(modules.includes('/components/paces/paces-screen.jsx'));
    assert.deepEqual(
      modules.filter((module) => /^\/(dev|test|__tests__|bench)\//.test(module)),
      [],
    );
  });
}

test('the Android export is under 7.5 MB', (context) => {
  const byteCount = measureAndroidExport(OUTPUT_DIRECTORY);
  context.diagnostic(`${byteCount} bytes`);
  assert.ok(byteCount < MAX_ANDROID_BYTE_COUNT);
});

test('Android requests only coarse location, network and vibration', async () => {
  const entries = (await readNativeConfig()).android.manifest.manifest['uses-permission'];
  const permissions = entries
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].split('.').at(-1));
  assert.deepEqual(permissions.sort(), ['ACCESS_COARSE_LOCATION', 'INTERNET', 'VIBRATE']);
});

test('iOS requests only when-in-use location', async () => {
  const keys = Object.keys((await readNativeConfig()).ios.infoPlist);
  assert.deepEqual(
    keys.filter((key) => key.endsWith('UsageDescription')),
    ['NSLocationWhenInUseUsageDescription'],
  );
});

test('a build without an API address fails and names the setting', async () => {
  await assert.rejects(
    exportApp({ apiUrl: '', outputDirectory: `${OUTPUT_DIRECTORY}-unconfigured` }),
    /EXPO_PUBLIC_API_URL must be/,
  );
});
