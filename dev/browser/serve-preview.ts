import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';
import { EXPO_ENVIRONMENT } from '../expo-environment';

const PREVIEW_DIRECTORY = fileURLToPath(new URL('../preview', import.meta.url));

/** Writes a production build of the preview to dev/preview/dist. */
export function buildPreview(): void {
  execSync(
    `npx setup-skia-web public && npx expo export --platform web --max-workers ${availableParallelism()}`,
    {
      cwd: PREVIEW_DIRECTORY,
      env: { ...process.env, ...EXPO_ENVIRONMENT },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

export interface PreviewServer {
  url: string;
  stop: () => void;
}

export async function servePreview(): Promise<PreviewServer> {
  const server = createServer(sirv(`${PREVIEW_DIRECTORY}/dist`, { single: true })).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
