import { JSONParser, TokenizerError, TokenParserError } from '@streamparser/json';
import type { z } from 'zod';
import * as format from '../../export/format';
import type { SourceList, Title } from '../history';
import type { Collector } from './collector';
import { MAX_RECORD_SIZE } from './csv';
import { Skip, unreadable } from './refusals';
import type { SourceFile } from './upload';

function parse<Record>(schema: z.ZodType<Record>, value: unknown): Record {
  const { data, error } = schema.safeParse(value);
  const [issue] = error?.issues ?? [];
  if (issue) throw new Skip(`${issue.path.slice(0, 2).join('.')}: ${issue.message}`);
  return data as Record;
}

const titleOf = ({ id, ...work }: format.ExportedWork): Title => ({
  workId: id,
  keys: [id],
  ...work,
});

/** What moderators hid does not come back as public. */
const isPrivate = (record: { visibility: string; hidden?: boolean }): boolean =>
  record.visibility === 'private' || record.hidden === true;

function sectionReaders(history: Collector): Map<unknown, (value: unknown) => void> {
  const sections = {
    posts(value: unknown) {
      const post = parse(format.ExportedPost, value);
      const { rating, body, consumedOn, spoiler, createdAt: postedAt, editedAt } = post;
      const verdict = { rating, body, consumedOn, spoiler, postedAt, editedAt };
      history.addRow({
        title: titleOf(post.work),
        verdicts: [{ private: isPrivate(post), ...verdict }],
      });
    },
    archive(value: unknown) {
      const { work, artist, ...entry } = parse(format.ExportedEntry, value);
      const { kind, seenOn, createdAt: addedAt } = entry;
      const mark = { kind, seenOn, addedAt, private: isPrivate(entry) };
      if (work) history.addRow({ title: titleOf(work), marks: [mark] });
      else if (artist)
        history.addArtist({ ...artist, mark: { ...mark, kind: 'liked', seenOn: [] } });
      else throw new Skip('It names neither a work nor an artist');
    },
    lists(value: unknown) {
      const exported = parse(format.ExportedList, value);
      const { id, title, criterion, createdAt, updatedAt } = exported;
      const list = { title, criterion, createdAt, updatedAt, private: isPrivate(exported) };
      history.addHeading({ ...list, keys: [id] });
    },
    listItems(value: unknown) {
      const { listId, work, note } = parse(format.ExportedListItem, value);
      const list: SourceList = { keys: [listId], title: '', private: true };
      history.addRow({ title: titleOf(work), items: [{ list, note }] });
    },
  };
  return new Map(Object.entries(sections));
}

/** Reads our own export, one record at a time. A record's line is its number in its section. */
export async function readOwnExport(file: SourceFile, history: Collector): Promise<void> {
  const damaged = unreadable(`${file.path} is damaged, or is not an export of Taste Archive`);
  const readers = sectionReaders(history);
  const parser = new JSONParser({ paths: ['$.version', '$.*.*'], keepStack: false });
  let versioned = false;
  let recordSize = 0;

  parser.onValue = ({ value, key, stack: [, section] }) => {
    recordSize = 0;
    history.countLine();
    if (!section) {
      if (value !== format.EXPORT_VERSION)
        throw unreadable(`This server reads only version ${format.EXPORT_VERSION} of the export`);
      versioned = true;
    }
    const read = readers.get(section?.key);
    if (!read) return;
    const place = { file: `${file.path}: ${section?.key}`, line: (Number(key) | 0) + 1 };
    const title = (): string => format.AboutWork.safeParse(value).data?.work.title ?? '';
    history.attempt(place, title, () => read(value));
  };

  try {
    for await (const piece of file.read()) {
      if ((recordSize += piece.length) > MAX_RECORD_SIZE) throw damaged;
      parser.write(piece);
    }
  } catch (error) {
    throw error instanceof TokenizerError || error instanceof TokenParserError ? damaged : error;
  }
  if (!versioned || !parser.isEnded) throw damaged;
  history.setService('taste-archive');
}
