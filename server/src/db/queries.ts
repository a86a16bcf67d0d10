import { ApiError } from '@taste-archive/contract';
import type { Sql } from './sql';

export type Statement = Pick<Sql, 'text' | 'values'>;

export type Execute = (
  statement: Statement,
) => Promise<{ rows: unknown[]; rowCount: number | null }>;

export interface Queries {
  execute: Execute;
  all<Row>(statement: Sql): Promise<Row[]>;
  first<Row>(statement: Sql): Promise<Row | undefined>;
  /** The first row. With none, the request answers 404. */
  one<Row>(statement: Sql): Promise<Row>;
  /** Resolves to the number of rows changed. */
  run(statement: Sql): Promise<number>;
  /** `work` runs again after a deadlock. Inside a transaction, it joins that one. */
  transaction<Result>(work: (tx: Queries) => Promise<Result>): Promise<Result>;
  /** Keeps `work` on one connection, which it waits for once. Locks and settings stay on it. */
  session<Result>(work: (session: Queries) => Promise<Result>): Promise<Result>;
}

export function createQueries(
  execute: Execute,
  scopes?: Partial<Pick<Queries, 'transaction' | 'session'>>,
): Queries {
  const queries: Queries = {
    execute,
    all: async <Row>(statement: Sql) => (await execute(statement)).rows as Row[],
    first: async <Row>(statement: Sql) => (await execute(statement)).rows[0] as Row | undefined,
    async one<Row>(statement: Sql) {
      const row = await queries.first<Row>(statement);
      if (!row) throw new ApiError('not_found');
      return row;
    },
    run: async (statement) => (await execute(statement)).rowCount ?? 0,
    transaction: (work) => work(queries),
    session: (work) => work(queries),
    ...scopes,
  };
  return queries;
}
