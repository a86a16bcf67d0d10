import { sql, type Sql } from '../../db/sql';
import { VIEWER } from '../../db/visibility';

/**
 * A bounded sample of `rows`, a SELECT with a WHERE: those whose id lies nearest the viewer's, on
 * each side. The samples of different works overlap, and differ from one viewer to the next.
 */
export const sampleAroundViewer = (rows: Sql, id: Sql, eachSide: Sql): Sql => sql`(
  (${rows} AND ${id} > ${VIEWER} ORDER BY ${id} LIMIT ${eachSide})
  UNION ALL (${rows} AND ${id} < ${VIEWER} ORDER BY ${id} DESC LIMIT ${eachSide}))`;
