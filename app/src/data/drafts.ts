import { keep, readKept, useKept } from './kept';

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

export const useHasDraft = (key: string): boolean => useKept(PREFIX + key) !== undefined;

export const hasDrafts = (): boolean =>
  Object.entries(readKept()).some(([key, draft]) => key.startsWith(PREFIX) && draft);
