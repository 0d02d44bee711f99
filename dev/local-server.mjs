import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { execa } from 'execa';

export const REPOSITORY_ROOT = path.dirname(import.meta.dirname);
const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, 'server');
export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/dewsplit';

const HEALTH_POLL_INTERVAL_MS = 10;

/** The URL of `databaseName` on the PostgreSQL server of DATABASE_URL. */
export function getDatabaseUrl(databaseName) {
  return Object.assign(new URL(DATABASE_URL), { pathname: databaseName }).href;
}

/** Runs Cargo with the committed query metadata, so that compiling needs no database. */
export function runCargo(cargoArguments, env) {
  return execa('cargo', cargoArguments, {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
    env: { SQLX_OFFLINE: 'true', ...env },
  });
}

/** Compiles the server and resolves to the path of its binary. */
export async function buildServer({ isRelease = false } = {}) {
  await runCargo(['build', '--locked', ...(isRelease ? ['--release'] : [])]);
  const targetDirectory = path.resolve(SERVER_DIRECTORY, process.env.CARGO_TARGET_DIR ?? 'target');
  return path.join(targetDirectory, isRelease ? 'release' : 'debug', 'dewsplit-server');
}

function isHealthy(port) {
  return fetch(`http://127.0.0.1:${port}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts `binaryPath` and resolves once it is healthy. Rejects if it exits first. */
export async function startServer({ binaryPath, host = '127.0.0.1', port, env }) {
  if (await isHealthy(port)) throw new Error(`port ${port} is in use by another server`);

  const subprocess = execa(binaryPath, {
    stdio: ['ignore', 'inherit', 'inherit'],
    reject: false,
    env: {
      LISTEN_ADDRESS: `${host}:${port}`,
      MAIL_FROM: 'Dewsplit <dewsplit@example.test>',
      ...env,
    },
  });
  while (!(await isHealthy(port))) {
    const exitStatus = subprocess.exitCode ?? subprocess.signalCode;
    if (exitStatus !== null) throw new Error(`dewsplit-server exited with status ${exitStatus}`);
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }

  return {
    pid: subprocess.pid,
    async stop() {
      subprocess.kill();
      await subprocess;
    },
  };
}
