import type { correctionEndpoints, Work } from '@taste-archive/contract';
import { workCard } from '../../cards/work';
import { sql } from '../../db/sql';
import { correctMemberWork } from '../../features/catalog/member-works';
import { holdWorkId } from '../../features/lookups';
import type { Handlers } from '../../http/handler';
import { logAction, workInWords } from './log';

export const correctionHandlers: Handlers<typeof correctionEndpoints> = {
  'PUT /moderation/works/:id': (call) =>
    call.db.transaction(async (tx) => {
      const id = await holdWorkId(tx, call.params.id);
      const read = (): Promise<{ work: Work; words: string }> =>
        tx.one(
          sql`SELECT ${workCard} AS work, ${workInWords} AS words FROM works w WHERE id = ${id}`,
        );
      const before = await read();
      await correctMemberWork(tx, id, call.body);
      const after = await read();
      await logAction(tx, call, {
        action: 'correct',
        targetType: 'work',
        targetId: id,
        change: `${before.words} → ${after.words}`,
      });
      return after.work;
    }),
};
