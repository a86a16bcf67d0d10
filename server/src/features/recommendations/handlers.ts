import { WorkType, type recommendationEndpoints, type Reply } from '@taste-archive/contract';
import type { Logger } from 'pino';
import { keptWorkId } from '../../cards/work';
import type { Clock } from '../../clock';
import { DatabaseFailure } from '../../db/failure';
import type { Queries } from '../../db/queries';
import { sql } from '../../db/sql';
import { limitTime } from '../../db/time-limit';
import { VIEWER } from '../../db/visibility';
import type { Handlers } from '../../http/handler';
import { readCandidates } from './candidates';
import { readFittingLists } from './lists';
import { readSuggestedPeople } from './people';
import { readCatalogPopular, readPopular } from './popular';
import { fillUp, readCards, ROW_LENGTH } from './row';
import { scoreCandidates } from './score';
import { readSignals, signalsOfWork } from './signals';
import { pickVaried } from './variety';

const SIGNALS_FOR_TASTE = 5;
const RELATED_WORKS = 12;

type ForYou = Reply<'GET /recommendations'>;

const typesOf = (type: WorkType | undefined): WorkType[] => (type ? [type] : WorkType.options);

async function recommend(db: Queries, type: WorkType | undefined, now: Date): Promise<ForYou> {
  const signals = await readSignals(db, type);
  const candidates = await readCandidates(db, signals, typesOf(type));
  const picks = pickVaried(scoreCandidates(signals, candidates), signals.trust);

  const basis = signals.count < SIGNALS_FOR_TASTE ? 'popular' : 'taste';
  let row = basis === 'taste' ? picks : [];
  if (row.length < ROW_LENGTH) row = fillUp(row, await readPopular(db, typesOf(type), now));

  const typical = [...signals.works, ...picks].map(({ id }) => id);
  const [works, lists, users] = await Promise.all([
    readCards(db, row),
    readFittingLists(db, typical),
    readSuggestedPeople(db, typical, signals),
  ]);
  return { basis, works, lists, users };
}

export const recommendationHandlers = (
  clock: Clock,
  log: Logger,
): Handlers<typeof recommendationEndpoints> => ({
  async 'GET /recommendations'({ query: { type }, db, now }) {
    try {
      return await recommend(limitTime(db, clock), type, now);
    } catch (error) {
      if (!(error instanceof DatabaseFailure)) throw error;
      log.warn({ err: error }, 'Recommendations fell back to popular works');
      const works = await readCards(db, await readCatalogPopular(db, typesOf(type)));
      return { basis: 'popular', works, lists: [], users: [] };
    }
  },

  async 'GET /works/:id/related'({ params, db }) {
    const signals = await signalsOfWork(db, params.id);
    const candidates = await readCandidates(db, signals, WorkType.options);
    const others = candidates.filter(({ id }) => id !== signals.works[0]?.id);
    const cards = await readCards(
      db,
      pickVaried(scoreCandidates(signals, others), signals.trust).slice(0, RELATED_WORKS),
    );
    return { items: cards.map(({ work }) => work) };
  },

  async 'PUT /dismissals/:workId'({ params, db }) {
    await db.run(
      sql`INSERT INTO dismissals VALUES (${VIEWER}, ${params.workId}) ON CONFLICT DO NOTHING`,
    );
  },

  async 'DELETE /dismissals/:workId'({ params, db }) {
    await db.run(
      sql`DELETE FROM dismissals WHERE user_id = ${VIEWER} AND work_id = ${keptWorkId(params.workId)}`,
    );
  },
});
