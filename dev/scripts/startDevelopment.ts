/** Starts the API, the Celery worker, the mail sink and Expo. Arguments are passed to Expo. */
import { spawnSync } from 'node:child_process';
import { cpSync, existsSync } from 'node:fs';
import path from 'node:path';
import concurrently from 'concurrently';

const SERVER_DIRECTORY = 'server';
const apiPort = process.env.API_PORT ?? '8000';
const previewPort = process.env.PREVIEW_PORT ?? '8081';

function prepareServer(): void {
  if (!existsSync(path.join(SERVER_DIRECTORY, '.venv'))) {
    console.error("The server's packages are not installed. Run: poetry -C server install");
    process.exit(1);
  }
  const { status } = spawnSync('poetry run python -m dev.prepare', {
    cwd: SERVER_DIRECTORY,
    shell: true,
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(1);
  }
}

/** The browser preview loads SQLite as a static file. */
function copySqliteFiles(): void {
  const sourceDirectory = path.dirname(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'));
  cpSync(sourceDirectory, 'dev/public/sqlite', { recursive: true });
}

function startProcesses(): void {
  const serverCommands = ['api', 'worker', 'mail_sink'].map((name) => ({
    name,
    command: `poetry run python -u -m dev.${name}`,
    cwd: SERVER_DIRECTORY,
  }));
  const expoCommand = {
    name: 'expo',
    command: `expo start dev --dev-client --port ${previewPort} ${process.argv.slice(2).join(' ')}`,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_PORT: apiPort },
    // Expo needs the terminal for its QR code and key commands.
    raw: true,
  };

  concurrently([...serverCommands, expoCommand], {
    killOthersOn: ['failure', 'success'],
    prefixColors: 'auto',
  }).result.catch(() => process.exit(1));
}

prepareServer();
copySqliteFiles();
console.log(`Browser preview: http://localhost:${previewPort} (test logins are in the DEV panel)`);
startProcesses();
