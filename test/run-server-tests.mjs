import { getDatabaseUrl, runCargo } from '../dev/local-server.mjs';

// Each test creates its own database, through a connection to one that always exists.
await runCargo(['test', '--locked', ...process.argv.slice(2)], {
  DATABASE_URL: getDatabaseUrl('postgres'),
});
