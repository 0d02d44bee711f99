import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sirv from 'sirv';
import { exportApp } from '../../../dev/app-export.mjs';
import { startHttpServer } from '../../../dev/http-server.mjs';
import {
  buildServer,
  getDatabaseUrl,
  REPOSITORY_ROOT,
  startServer,
} from '../../../dev/local-server.mjs';
import { SAMPLE_WEATHER_ATTRIBUTION, startSampleWeather } from '../../../dev/sample-weather.mjs';
import { startSmtpSink } from '../../../dev/smtp-sink.mjs';

const API_PORT = Number(process.env.E2E_PORT ?? 18900);
const PREVIEW_PORT = API_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

/** Holds the subject of the last mail to each recipient, in a file named after the recipient. */
export const MAIL_DIRECTORY = path.join(REPOSITORY_ROOT, 'build/e2e-mail');
const WEB_DIRECTORY = path.join(REPOSITORY_ROOT, 'build/e2e-web');
const DEV_PROJECT_ROOT = path.join(REPOSITORY_ROOT, 'dev');
const PREVIEW_DIRECTORY = path.join(DEV_PROJECT_ROOT, 'build/preview');

/** Every browser shares one client address, so the per-client limits must not apply. */
const UNLIMITED_RATE = '100000000';

/**
 * Starts the real server with the production web export, an SMTP sink and sample weather, and
 * serves the dev entry's web export at PREVIEW_URL. E2E_SKIP_EXPORT reuses the last exports.
 */
export async function startStack({ isRelease = false } = {}) {
  const binaryPath = process.env.E2E_SERVER_BINARY ?? (await buildServer({ isRelease }));
  if (!process.env.E2E_SKIP_EXPORT) {
    await exportApp({ apiUrl: API_URL, outputDirectory: WEB_DIRECTORY });
    await exportApp({
      projectRoot: DEV_PROJECT_ROOT,
      apiUrl: API_URL,
      outputDirectory: PREVIEW_DIRECTORY,
    });
  }

  await mkdir(MAIL_DIRECTORY, { recursive: true });
  const smtpSink = await startSmtpSink(({ recipient, subject }) =>
    writeFile(path.join(MAIL_DIRECTORY, recipient), subject),
  );
  const weather = await startSampleWeather();
  const preview = await startHttpServer(sirv(PREVIEW_DIRECTORY, { single: true }), PREVIEW_PORT);
  const serverOptions = {
    binaryPath,
    port: API_PORT,
    env: {
      DATABASE_URL: getDatabaseUrl('dewsplit_e2e'),
      PUBLIC_URL: API_URL,
      SMTP_URL: smtpSink.url,
      WEATHER_API_URL: weather.url,
      WEATHER_ATTRIBUTION: SAMPLE_WEATHER_ATTRIBUTION,
      WEB_DIRECTORY,
      LOG_LEVEL: 'warn',
      CARD_REQUESTS_PER_MINUTE: UNLIMITED_RATE,
      ROSTER_REQUESTS_PER_MINUTE: UNLIMITED_RATE,
      SIGN_IN_REQUESTS_PER_MINUTE: UNLIMITED_RATE,
    },
  };
  const server = await startServer(serverOptions);

  async function stopStack() {
    for (const service of [server, preview, weather, smtpSink]) await service.stop();
  }

  return { serverOptions, stopStack };
}
