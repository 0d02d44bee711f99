import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { execa } from 'execa';
import { exportApp } from './app-export.mjs';
import { buildServer, DATABASE_URL, REPOSITORY_ROOT, startServer } from './local-server.mjs';
import { SAMPLE_WEATHER_ATTRIBUTION, startSampleWeather } from './sample-weather.mjs';
import { startSmtpSink } from './smtp-sink.mjs';

const API_PORT = Number(process.env.API_PORT ?? 8080);
const WEB_DIRECTORY = path.join(REPOSITORY_ROOT, 'build/dev-web');

/** Roster links use the LAN address, so that they also open on a phone. */
function getPublicUrl() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return process.env.PUBLIC_URL ?? `http://${lanInterface?.address ?? 'localhost'}:${API_PORT}`;
}

async function getWeatherEnv() {
  if (process.env.WEATHER_API_URL) return {};
  const { url } = await startSampleWeather();
  return { WEATHER_API_URL: url, WEATHER_ATTRIBUTION: SAMPLE_WEATHER_ATTRIBUTION };
}

async function runDevStack() {
  const publicUrl = getPublicUrl();
  console.log('Building the server and the web version. The first build takes a few minutes.');
  const [binaryPath] = await Promise.all([
    buildServer(),
    exportApp({ apiUrl: publicUrl, outputDirectory: WEB_DIRECTORY }),
  ]);

  const smtpSink = await startSmtpSink(({ recipient, subject }) =>
    console.log(`Mail to ${recipient}: ${subject}`),
  );
  await startServer({
    binaryPath,
    host: '0.0.0.0',
    port: API_PORT,
    env: {
      DATABASE_URL,
      PUBLIC_URL: publicUrl,
      SMTP_URL: smtpSink.url,
      WEB_DIRECTORY,
      ...(await getWeatherEnv()),
    },
  });
  console.log(`Server: ${publicUrl}. Any email address can sign in; its code is printed here.`);

  // NativeWind omits every native style unless the working directory is the Expo project's root.
  await execa('expo', ['start', ...process.argv.slice(2)], {
    cwd: import.meta.dirname,
    preferLocal: true,
    stdio: 'inherit',
    env: { EXPO_PUBLIC_API_URL: `http://localhost:${API_PORT}`, EXPO_NO_TELEMETRY: '1' },
  });
}

// execa stops its subprocesses when this process exits.
try {
  await runDevStack();
  process.exit(0);
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
