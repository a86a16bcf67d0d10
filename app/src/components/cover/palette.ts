import type { Work } from '@taste-archive/contract';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

export type CoverSubject = Pick<Work, 'type' | 'title' | 'releaseYear'> &
  Partial<Pick<Work, 'creator' | 'artworkUrl'>>;

export interface Palette {
  ground: string;
  motif: string;
  /** Tints a page, where the motif has no colour to give. */
  wash?: string;
  styles: { ground: ViewStyle; text: TextStyle };
}

const PALETTES: Palette[] = [
  { ground: '#7A1F24', motif: '#E4573D', text: '#FBE9D7' },
  { ground: '#12343B', motif: '#E1B382', text: '#F3EFE6' },
  { ground: '#1F2A5A', motif: '#7C9CF5', text: '#EEF1FF' },
  { ground: '#E9DFC8', motif: '#C8502B', text: '#26201A' },
  { ground: '#24402F', motif: '#A9C46C', text: '#F1F4E4' },
  { ground: '#F0C24B', motif: '#22201C', text: '#22201C', wash: '#F0C24B' },
  { ground: '#3B2547', motif: '#E58FB0', text: '#FBEAF1' },
  { ground: '#292A31', motif: '#E8E2D2', text: '#F4F0E4', wash: '#8A8578' },
  { ground: '#CFE0DC', motif: '#1F5C63', text: '#12302F' },
].map((colors) => ({
  ...colors,
  styles: StyleSheet.create({
    ground: { backgroundColor: colors.ground },
    text: { color: colors.text },
  }),
}));

/** The same words pick the same option on every device. */
export function pickFor<Option>(words: string, options: readonly Option[]): Option {
  let hash = 0x811c9dc5;
  for (let index = 0; index < words.length; index++)
    hash = Math.imul(hash ^ words.charCodeAt(index), 0x01000193);
  return options[(hash >>> 8) % options.length] as Option;
}

export const paletteFor = (words: string): Palette => pickFor(words, PALETTES);

export const coverSeed = ({ title, releaseYear }: CoverSubject): string =>
  `${title}: ${releaseYear}`;
