import which from 'which';

const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];
const API_PORT = process.env.API_PORT ?? '8100';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8181';

export const API_URL = `http://localhost:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

/** The tests have their own ports and database, so they run beside `npm run dev`. */
export const STACK_ENVIRONMENT = {
  API_PORT,
  PREVIEW_PORT,
  SMTP_PORT: '8125',
  DATABASE_URL: getTestDatabaseUrl(),
};

function getTestDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost');
  url.pathname = 'tellspoon_e2e';
  return url.href;
}

/** Returns undefined if no Chromium is installed, which makes Playwright use its own build. */
export function findChromium(): string | undefined {
  const installedPaths = CHROMIUM_COMMANDS.flatMap(
    (command) => which.sync(command, { nothrow: true }) ?? []
  );
  return process.env.CHROMIUM_PATH ?? installedPaths[0];
}
