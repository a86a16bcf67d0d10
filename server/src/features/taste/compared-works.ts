import type { ComparedWork, MatchGroup, Page } from '@taste-archive/contract';
import { workById } from '../../cards/work';
import { readPage, type PageSource } from '../../db/paging';
import type { Queries } from '../../db/queries';
import { sql, type Sql } from '../../db/sql';
import { VIEWER } from '../../db/visibility';
import { ratingsBesideYours } from './match';

const LOVE = sql`4`;
const DISAGREEMENT = sql`2`;

// A work kept for later has not been seen yet, so it can still be news.
const recordedWorks = sql`
  SELECT work_id FROM posts WHERE author_id = ${VIEWER}
  UNION ALL
  SELECT target_id FROM archive_entries WHERE user_id = ${VIEWER} AND shelf IN ('works', 'seen')`;

/** Each group lists its works by falling `strength`. */
const GROUPS: Record<MatchGroup, { where: Sql; strength: string }> = {
  'both-love': {
    where: sql`yours >= ${LOVE} AND theirs >= ${LOVE}`,
    strength: 'yours + theirs',
  },
  disagree: {
    where: sql`abs(yours - theirs) >= ${DISAGREEMENT}`,
    strength: 'abs(yours - theirs)',
  },
  'they-love': {
    where: sql`theirs >= ${LOVE} AND pairs.work_id NOT IN (${recordedWorks})`,
    strength: 'theirs',
  },
};

export const readComparedWorks = (
  db: Queries,
  memberId: string,
  group: MatchGroup,
  page: Pick<PageSource, 'cursor' | 'size'>,
): Promise<Page<ComparedWork>> =>
  readPage(db, {
    item: sql`json_build_object(
      'work', ${workById(sql`pairs.work_id`)}, 'yours', yours, 'theirs', theirs)`,
    from: sql`${ratingsBesideYours(memberId)} pairs`,
    where: GROUPS[group].where,
    order: {
      direction: 'DESC',
      keys: [
        [GROUPS[group].strength, 'real'],
        ['pairs.work_id', 'uuid'],
      ],
    },
    ...page,
  });
