import type { ArchiveKind, TasteMatch, Work, WorkType } from '@taste-archive/contract';
import { optionsOf, type Option } from '@/ui/choice';

export const TYPE_LABELS: Record<WorkType, string> = {
  film: 'Film',
  series: 'Series',
  music: 'Music',
  book: 'Book',
};

export const TYPE_FILTERS: Option<WorkType | undefined>[] = [
  { value: undefined, label: 'All' },
  ...optionsOf(TYPE_LABELS),
];

export const CONSUMED_ON: Record<WorkType, string> = {
  film: 'Watched on',
  series: 'Watched on',
  music: 'Listened on',
  book: 'Read on',
};

export const KIND_LABELS: Record<ArchiveKind, string> = {
  liked: 'Liked',
  later: 'Later',
  seen: 'Seen',
};

export const MATCH_LABELS: Record<NonNullable<TasteMatch['band']>, string> = {
  kindred: 'Kindred taste',
  close: 'Close taste',
  mixed: 'Mixed taste',
  apart: 'Different taste',
};

export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

const NUMBERS = new Intl.NumberFormat('en');

export const formatNumber = (number: number): string => NUMBERS.format(number);

export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${formatNumber(count)} ${count === 1 ? one : many}`;

export const formatYear = (year: number): string => (year < 0 ? `${-year} BC` : String(year));

export const describeWork = ({
  type,
  releaseYear,
  creator,
}: Pick<Work, 'type' | 'releaseYear' | 'creator'>): string =>
  dotted(TYPE_LABELS[type], releaseYear !== null && formatYear(releaseYear), creator);

export const describeRating = (rating: number): string => `${rating} of 5 stars`;

export const capitalised = (word: string): string => word.charAt(0).toUpperCase() + word.slice(1);

export const decadeLabel = (decade: number): string =>
  decade < 0 ? `${-decade}–${-decade - 9} BC` : `${decade}s`;
