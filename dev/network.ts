import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';

export async function freePort(setting: string, usual: number, host: string): Promise<number> {
  const port = Number(process.env[setting] || usual);
  try {
    const probe = createServer().listen(port, host);
    await once(probe, 'listening');
    await once(probe.close(), 'close');
    return port;
  } catch (cause) {
    throw new Error(`Port ${port} is taken or cannot be used. Set ${setting} to a free one.`, {
      cause,
    });
  }
}

export function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === 'IPv4' && !each.internal);
  const address = process.env.LAN_ADDRESS || found?.address;
  if (!address) throw new Error('This machine is on no network. Connect it, or set LAN_ADDRESS.');
  return address;
}

export async function untilAnswering(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => undefined))?.ok) await sleep(200);
}
