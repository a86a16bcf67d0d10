import { learnFromRecords } from '../server/src/privileged/recommendations/job';
import { createServer } from '../server/src/server';
import { openMailbox } from './mailbox';
import { createDatabase, databaseUrl, dropDatabase, listDatabases } from './postgres';
import { addSamples } from './samples';
import { openDevServices } from './services';

async function fillWithSamples(url: string, secret: string): Promise<void> {
  const mailbox = await openMailbox();
  const services = await openDevServices({ databaseUrl: url, smtpUrl: mailbox.smtpUrl, secret });
  let setTime: Date | undefined;
  const clock = {
    now: () => setTime ?? new Date(),
    set: (time: Date | undefined) => void (setTime = time),
  };
  const server = await createServer({ ...services, clock });
  await addSamples({
    url: await server.listen({ host: '127.0.0.1', port: 0 }),
    mailbox,
    clock,
    bulkDb: services.bulkDb,
  });
  await learnFromRecords(services.bulkDb, new Date());
  await Promise.all([server.close(), mailbox.close()]);
  await Promise.all([services.db.close(), services.readDb.close(), services.bulkDb.close()]);
}

/** Makes the database on the first run. It is filled under another name, so an interrupted run leaves no half of it. */
export async function ensureDevDatabase(name: string, secret: string): Promise<string> {
  if (!(await listDatabases()).includes(name)) {
    console.log(`Creating the database ${name}, with the catalog and sample members…`);
    const unfinished = `${name}_unfinished`;
    await dropDatabase(unfinished);
    await fillWithSamples(await createDatabase(unfinished), secret);
    await createDatabase(name, unfinished);
    await dropDatabase(unfinished);
  }
  return databaseUrl(name);
}
