import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  /** Resolves to the exit code, which is null after SIGKILL. */
  stop: (signal: NodeJS.Signals) => Promise<number | null>;
}

/** Runs the production entry point, as `npm start` does, on loopback. */
export async function startServerProcess(environment: {
  DATABASE_URL: string;
  SMTP_URL: string;
  PORT?: string;
}): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'apps/server/src/main.ts'], {
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      MAIL_FROM: 'tracker@example.com',
      AUTH_SECRET: 'x'.repeat(32),
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitPromise = once(child, 'exit');

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const listeningUrl = /Server listening at (http:[^"]+)/.exec(line)?.[1];
      if (listeningUrl) resolve(listeningUrl);
    });
    child.on('exit', (exitCode) =>
      reject(new Error(`the server exited with code ${exitCode} before it listened`)),
    );
  });

  return {
    url,
    pid: child.pid,
    async stop(signal) {
      child.kill(signal);
      await exitPromise;
      return child.exitCode;
    },
  };
}
