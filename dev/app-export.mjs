import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { execa } from 'execa';
import { REPOSITORY_ROOT } from './local-server.mjs';

/** The Hermes compiler has no build for Linux on Arm. */
const BYTECODE_FLAGS =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

/** Runs the Expo CLI on the project at `projectRoot`, for the server at `apiUrl`. */
export function runExpo(expoArguments, { projectRoot = REPOSITORY_ROOT, apiUrl }) {
  return execa('expo', expoArguments, {
    cwd: projectRoot,
    preferLocal: true,
    env: { EXPO_PUBLIC_API_URL: apiUrl, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

export function exportApp({ platform = 'web', outputDirectory, flags = [], ...expoOptions }) {
  return runExpo(
    [
      'export',
      '--platform',
      platform,
      '--output-dir',
      outputDirectory,
      ...BYTECODE_FLAGS,
      ...flags,
    ],
    expoOptions,
  );
}

/** The size in bytes of the Android bundle and its assets. */
export function measureAndroidExport(outputDirectory) {
  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  const { bundle, assets } = metadata.fileMetadata.android;
  const filePaths = new Set([bundle, ...assets.map((asset) => asset.path)]);
  return [...filePaths].reduce(
    (total, filePath) => total + statSync(path.join(outputDirectory, filePath)).size,
    0,
  );
}
