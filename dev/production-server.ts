import { spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { execa } from 'execa';
import manifest from '../package.json' with { type: 'json' };

const NODE_ARGUMENTS = manifest.scripts.start.replace('exec node ', '').split(' ');

export interface ProductionServer {
  url: string;
  process: ChildProcess;
  logLines: string[];
  stop(signal?: NodeJS.Signals): Promise<void>;
}

export async function buildServer(): Promise<void> {
  await execa`npm run build --workspace server`;
}

/** Runs what `npm start` runs, on loopback as if behind a proxy, for drills and benchmarks. */
export async function startProductionServer(
  settings: { DATABASE_URL: string; SMTP_URL: string } & Record<string, string>,
  /** A command that ends in Node, such as one that sets a limit first. */
  [program, ...args]: [string, ...string[]] = [process.execPath],
): Promise<ProductionServer> {
  const child = spawn(program, [...args, ...NODE_ARGUMENTS], {
    env: {
      MAIL_FROM: 'hello@example.test',
      PUBLIC_URL: 'https://example.test',
      SECRET: randomBytes(32).toString('hex'),
      TRUST_PROXY: '127.0.0.1',
      PORT: '0',
      ...settings,
    },
  });
  const closed = once(child, 'close');
  const logLines: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        logLines.push(line);
        const address = /listening at ([^"]+)/.exec(line)?.[1];
        if (address) resolve(address);
      });
    }
    closed.then(() => reject(new Error(logLines.join('\n'))), reject);
  });
  return {
    url,
    process: child,
    logLines,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await closed;
    },
  };
}
