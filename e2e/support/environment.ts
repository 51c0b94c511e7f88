import path from 'node:path';

/** The suite takes this port and the next one. */
const basePort = Number(process.env.E2E_PORT ?? 8180);

export const apiPort = basePort;
export const previewPort = basePort + 1;
export const apiUrl = `http://127.0.0.1:${apiPort}`;

/** The preview is built for this host, and Chromium maps it to apiPort, so one build serves any port. */
export const BUNDLED_API_HOST = 'kalitka-api.localhost';

export const serverDirectory = path.resolve(__dirname, '../../apps/server');

/** Holds the server's log and uploads. Playwright empties test-results before it starts the server. */
export const serverOutputDirectory = path.resolve(__dirname, '../test-results/server');
export const serverLogPath = path.join(serverOutputDirectory, 'server.log');

const url = new URL(process.env.DATABASE_URL ?? 'postgres:///');
url.pathname = `/kalitka_e2e_${basePort}`;
export const databaseUrl = url.toString();
