import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Stands between a server and its database or mail server, and fails on command. */
export async function openRelay(target) {
  const links = new Set();
  let hanging = false;
  let replyDelay = 0;
  let fatalReply;

  const listener = createServer({ noDelay: true }, (near) => {
    const far = connect({ ...target, noDelay: true });
    const cut = () => [near, far].forEach((socket) => socket.destroy());
    const link = { cut, hung: hanging };
    links.add(link);
    near.on('error', cut).on('close', () => {
      links.delete(link);
      cut();
    });
    far.on('error', cut).on('close', () => link.hung || near.end());
    near.on('data', (bytes) => link.hung || far.write(bytes));
    far.on('data', (bytes) => {
      if (fatalReply && bytes.includes(fatalReply)) cut();
      else if (replyDelay) setTimeout(() => near.write(bytes), replyDelay);
      else if (!link.hung) near.write(bytes);
    });
  });
  const listen = (port) => once(listener.listen(port, '127.0.0.1'), 'listening');
  await listen(0);
  const { port } = listener.address();

  const drop = () => links.forEach((link) => link.cut());

  return {
    port,
    drop,
    refuse() {
      listener.close();
      drop();
    },
    /** A connection that hangs stays silent for good, as after a failover. */
    hang() {
      hanging = true;
      for (const link of links) link.hung = true;
    },
    delayReplies: (milliseconds) => (replyDelay = milliseconds),
    /** Drops a connection in place of passing on a reply that holds this text. */
    loseReply: (text) => (fatalReply = text),
    async restore() {
      [hanging, replyDelay, fatalReply] = [false, 0, undefined];
      if (!listener.listening) await listen(port);
    },
  };
}
