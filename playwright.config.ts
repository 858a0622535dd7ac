import { defineConfig } from '@playwright/test';
import { execSync } from 'node:child_process';

import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/servers';

function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    execSync(
      'command -v chromium-headless-shell || command -v chromium || command -v chromium-browser',
      { encoding: 'utf8' },
    ).trim()
  );
}

function createScreenProject(name: string, textScale: number) {
  return {
    name: `screens-${name}`,
    testDir: 'e2e/screens',
    fullyParallel: true,
    use: { locale: 'pl-PL', textScale },
  };
}

export default defineConfig({
  outputDir: 'build/playwright',
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    // The app must show Warsaw dates and times in any device zone.
    timezoneId: 'America/Chicago',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      // Fixtures link to other sites, which a test must never contact.
      args: [
        '--disable-gpu',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      ],
    },
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance', use: { locale: 'en-GB' } },
    createScreenProject('regular-text', 1),
    createScreenProject('medium-text', 1.2),
    createScreenProject('large-text', 2),
    {
      name: 'screens-admin',
      testDir: 'e2e/admin-screens',
      fullyParallel: true,
      use: { locale: 'pl-PL' },
    },
  ],
  webServer: [
    {
      command: `poetry -P server run python -m dev.server --scratch --port ${API_PORT}`,
      url: `${API_URL}/health`,
      timeout: 180_000,
    },
    {
      command: `npx sirv dev/preview/dist --single --dev --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      url: PREVIEW_URL,
    },
  ],
});
