import { pathToFileURL } from 'node:url';

import { defineConfig } from '@playwright/test';
import which from 'which';

import {
  apiPort,
  apiUrl,
  BUNDLED_API_HOST,
  databaseUrl,
  previewPort,
  serverDirectory,
  serverLogPath,
  serverOutputDirectory,
} from './support/environment';

const COLD_BUILD_TIMEOUT_MS = 600_000;

export default defineConfig({
  timeout: 90_000,
  expect: { timeout: 15_000 },
  workers: 2,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  projects: [
    { name: 'tests', testDir: 'tests' },
    { name: 'screenshots', testDir: 'screenshots' },
  ],
  use: {
    baseURL: `http://127.0.0.1:${previewPort}`,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    locale: 'en-GB',
    timezoneId: 'Europe/Moscow',
    actionTimeout: 20_000,
    trace: 'retain-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--disable-quic',
        `--host-resolver-rules=MAP ${BUNDLED_API_HOST} 127.0.0.1:${apiPort}`,
      ],
    },
  },
  webServer: [
    {
      command: `mkdir -p "${serverOutputDirectory}" && go run ./dev/serve --reset | tee "${serverLogPath}"`,
      cwd: serverDirectory,
      env: {
        DATABASE_URL: databaseUrl,
        HTTP_ADDRESS: `127.0.0.1:${apiPort}`,
        PUBLIC_URL: apiUrl,
        STORAGE_URL: `${pathToFileURL(serverOutputDirectory)}/storage`,
        TRUSTED_PROXIES: '127.0.0.1',
        // Blank values select the stand-ins, whatever the developer's shell exports.
        REDIS_URL: '',
        SMTP_HOST: '',
      },
      wait: { stdout: /The API is ready/ },
      timeout: COLD_BUILD_TIMEOUT_MS,
    },
    {
      command: `sirv ../apps/mobile/dist/preview --single --dev --quiet --host 127.0.0.1 --port ${previewPort}`,
      port: previewPort,
    },
  ],
});
