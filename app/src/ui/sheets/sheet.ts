import { atom, getDefaultStore } from 'jotai';
import type { ReactNode } from 'react';

export const sheetAtom = atom<{ title: string; content: ReactNode }>();

/** One sheet is open at a time: opening another replaces its content. */
export const openSheet = (title: string, content: ReactNode): void =>
  getDefaultStore().set(sheetAtom, { title, content });

export const closeSheet = (): void => getDefaultStore().set(sheetAtom, undefined);
