import type { Me, WorkType } from '@taste-archive/contract';
import { pick } from 'es-toolkit';
import type { WorkRecords } from './csv';
import {
  EXPORT_FILE,
  EXPORT_VERSION,
  type ExportedEntry,
  type ExportedPost,
  type ExportedWork,
} from './format';
import { goodreadsFiles } from './goodreads';
import { letterboxdFiles } from './letterboxd';
import type { ExportFile } from './zip';

export interface Account {
  me: Me;
  avatar: Buffer | undefined;
  sections: Record<string, AsyncIterable<unknown[]>>;
}

/** One record a line, so that it is written as it is read, and a person can still read it. */
async function* writeJson(
  { me, sections }: Account,
  now: Date,
  onPage: (section: string, page: unknown[]) => void,
): AsyncGenerator<string> {
  const profile = pick(me, ['handle', 'displayName', 'email', 'bio', 'favouriteGenres']);
  yield JSON.stringify({ version: EXPORT_VERSION, exportedAt: now, profile }).slice(0, -1);
  for (const [name, pages] of Object.entries(sections)) {
    yield `,\n"${name}":[`;
    let separator = '\n';
    for await (const page of pages) {
      onPage(name, page);
      yield separator + page.map((record) => JSON.stringify(record)).join(',\n');
      separator = ',\n';
    }
    yield ']';
  }
  yield '}\n';
}

/** Each file is to be read to its end before the next is asked for. */
export function* exportFiles(account: Account, now: Date): Generator<ExportFile> {
  const byWork = new Map<string, WorkRecords>();
  function recordsOf(work: ExportedWork): WorkRecords {
    const records = byWork.get(work.id) ?? { work, posts: [] };
    byWork.set(work.id, records);
    return records;
  }
  const ofType = (type: WorkType): WorkRecords[] =>
    [...byWork.values()].filter(({ work }) => work.type === type);

  yield {
    path: EXPORT_FILE,
    content: writeJson(account, now, (section, page) => {
      if (section === 'posts')
        for (const post of page as ExportedPost[]) recordsOf(post.work).posts.push(post);
      if (section === 'archive')
        for (const entry of page as ExportedEntry[])
          if (entry.work) recordsOf(entry.work).entry = entry;
    }),
  };
  if (account.avatar) yield { path: 'avatar.jpg', content: [account.avatar] };
  yield* letterboxdFiles(ofType('film'));
  yield* goodreadsFiles(ofType('book'));
}
