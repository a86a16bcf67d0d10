import { randomBytes } from 'node:crypto';
import { limitAsync } from 'es-toolkit';
import { createDatabase, dropDatabase, listDatabases } from '../../dev/postgres';
import { connect } from '../../server/src/db/database';
import { migrate } from '../../server/src/db/migrate';

const suffix = () => randomBytes(4).toString('hex');

/** Migrates one database for a run of tests to clone. Resolves to the clean-up. */
export async function prepareTemplate(fill = async (_db) => {}) {
  const template = `taste_test_${suffix()}`;
  const db = connect(await createDatabase(template), 'bulk');
  await migrate(db);
  await fill(db);
  await db.close();
  process.env.TEST_TEMPLATE = template;
  return async () => {
    const ours = (await listDatabases()).filter((name) => name.startsWith(template));
    // All at once, they would use up the connections that the other suites still need.
    await Promise.all(ours.map(limitAsync(dropDatabase, 10)));
  };
}

async function createForTest(template?) {
  const name = `${process.env.TEST_TEMPLATE}_${suffix()}`;
  return { url: await createDatabase(name, template), drop: () => dropDatabase(name) };
}

export const emptyDatabase = () => createForTest();
export const cloneTemplate = () => createForTest(process.env.TEST_TEMPLATE);
