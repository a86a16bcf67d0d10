import type { undoImportEndpoints } from '@taste-archive/contract';
import { changeImport, readImport } from '../../features/imports/card';
import type { Handlers } from '../../http/handler';
import { enqueue } from '../../jobs/enqueue';
import type { Services } from '../../services';
import { undoRecords } from './records';
import { removeUnrecordedWorks } from './works';

/** Privileged, since a work stays for anyone's record of it, private or not. */
export const undoImportHandlers = ({ bulkDb }: Services): Handlers<typeof undoImportEndpoints> => ({
  async 'POST /imports/:id/undo'(call) {
    await changeImport(bulkDb, call, ['applying', 'done', 'failed', 'undone'], async (run) => {
      await enqueue(run.db, 'undo-import', { id: run.id, userId: run.userId });
      await undoRecords(run);
    });
    await removeUnrecordedWorks(bulkDb, call.params.id);
    return readImport(call.db, call.params.id);
  },
});
