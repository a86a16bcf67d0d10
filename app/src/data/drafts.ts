import { keep, readKept, useAllKept, useIsKept } from './kept';

const PREFIX = 'draft/';

export interface Draft<Values> {
  /** The id of what it will become, so that sending it again after a restart makes no second one. */
  id: string;
  values: Values;
}

export const readDraft = <Values>(key: string): Draft<Values> | undefined =>
  readKept()[PREFIX + key] as Draft<Values> | undefined;

export const saveDraft = (key: string, draft: Draft<unknown>): void => keep(PREFIX + key, draft);

export const discardDraft = (key: string): void => keep(PREFIX + key, undefined);

export const useHasDraft = (key: string): boolean => useIsKept(PREFIX + key);

const keysAfter = (start: string, kept: Record<string, unknown>): string[] =>
  Object.keys(kept).flatMap((key) =>
    key.startsWith(start) && kept[key] ? key.slice(start.length) : [],
  );

export const hasDrafts = (): boolean => keysAfter(PREFIX, readKept()).length > 0;

export const newPostKey = (workId: string): string => `work/${workId}`;

export const useDraftedWorkIds = (): string[] => keysAfter(PREFIX + newPostKey(''), useAllKept());
