import { randomBytes } from 'node:crypto';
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
    await Promise.all(ours.map(dropDatabase));
  };
}

async function createForTest(template?) {
  const name = `${process.env.TEST_TEMPLATE}_${suffix()}`;
  return { url: await createDatabase(name, template), drop: () => dropDatabase(name) };
}

export const emptyDatabase = () => createForTest();
export const cloneTemplate = () => createForTest(process.env.TEST_TEMPLATE);
