import type { ArchiveKind, ImportService, SkippedRow, WorkType } from '@taste-archive/contract';
import type { ExternalIds } from '../catalog/keys';

// What a file says, in the same terms for every service. Days are YYYY-MM-DD and times are ISO.

/** A work as the file names it. */
export interface Title {
  type: WorkType;
  title: string;
  otherTitles?: string[];
  year: number | null;
  creators: string[];
  externalIds?: ExternalIds;
  /** Its id on the server that our own export came from. */
  workId?: string;
  /** What the service calls it. Rows with the same first key are about one title. */
  keys: [string, ...string[]];
  /** What stays the same in a later export, even when the service has renamed the work. */
  traces?: string[];
  /** The years of the file's other titles of this name. */
  otherYears?: (number | null)[];
}

/** Becomes a post. */
export interface Verdict {
  rating: number | null;
  body: string | null;
  consumedOn: string | null;
  postedAt: string | null;
  editedAt?: string | null;
  spoiler?: boolean;
  private?: boolean;
  /** The diary entry that it comes from, which other rows may describe too. */
  entry?: string;
}

/** Becomes an archive entry. */
export interface Mark {
  kind: ArchiveKind;
  seenOn: string[];
  addedAt: string | null;
  private?: boolean;
}

export interface SourceList {
  /** Any of these identifies it in a later export. Rows with the same first key share a list. */
  keys: [string, ...string[]];
  title: string;
  criterion?: string | null;
  createdAt?: string | null;
  updatedAt?: string;
  private?: boolean;
}

export interface LikedArtist {
  id: string;
  name: string;
  birthYear: number | null;
  mark: Mark;
}

/** What one row says about a work. */
export interface Row {
  title: Title;
  /** A viewing without a rating or words counts too: it marks the work as seen. */
  verdicts?: Verdict[];
  marks?: Mark[];
  items?: { list: SourceList; note: string | null }[];
}

/** With the numbers of the rows that say so. */
export type Sourced<Fact> = Fact & { rows: number[] };

/** All that a file says about one work. */
export interface Facts {
  verdicts: Sourced<Verdict>[];
  marks: Sourced<Mark>[];
  items: { list: number; note: string | null; row: number }[];
}

export interface TitleFacts {
  title: Title;
  facts: Facts;
}

export interface History {
  service: ImportService;
  rowCount: number;
  titles: () => Iterable<TitleFacts>;
  lists: SourceList[];
  artists: Sourced<LikedArtist>[];
  skipped: SkippedRow[];
}
