import { chunk } from 'es-toolkit';
import { sql } from '../db/sql';
import { idsOf } from '../features/catalog/keys';
import { indexLists, indexUsers } from '../features/search/indexing';
import { LISTS, USERS } from '../features/search/sources';
import type { Job } from '../jobs/job';

const BATCH_SIZE = 100;

const CHANGING = [
  { source: USERS, index: indexUsers },
  { source: LISTS, index: indexLists },
];

/**
 * Of very many matches, a search ranks only those that the index holds for the most popular. This
 * moves the members who have gained followers since, and the lists that have filled.
 */
export const searchOrderJob: Job = {
  schedule: '20 * * * *',
  async run({ bulkDb }) {
    for (const { source, index } of CHANGING) {
      const { from, id, popularity } = source;
      const misplaced = await bulkDb.all<{ id: string }>(sql`
        SELECT DISTINCT n.id FROM ${from} JOIN search_names n ON n.id = ${id}
        WHERE band <> ceil(${popularity} / 5::real)`);
      for (const ids of chunk(idsOf(misplaced), BATCH_SIZE)) {
        await bulkDb.transaction(async (tx) => {
          // Or a name that is being changed or erased could be indexed again.
          const held = await tx.all<{ id: string }>(
            sql`SELECT ${id} FROM ${from} WHERE ${id} = ANY (${ids}) FOR NO KEY UPDATE SKIP LOCKED`,
          );
          await index(tx, idsOf(held));
        });
      }
    }
  },
};
