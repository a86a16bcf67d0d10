import type { WorkType } from '@taste-archive/contract';

/** SVG paths on a cover 100 wide. */
export interface Motif {
  solid: string;
  faint?: string;
  /** Thin lines in the colour of the ground, in place of `faint`. */
  grooves?: string;
}

const circle = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;

const rings = (x: number, y: number, ...radii: number[]): string =>
  radii.map((r) => circle(x, y, r)).join('');

function episodes(watched: number, ...lengths: number[]): Motif {
  const bars = lengths.map(
    (length, row) =>
      `M13 ${12 + row * 14}h${length}a4.5 4.5 0 0 1 0 9h${-length}a4.5 4.5 0 0 1 0-9Z`,
  );
  return { solid: bars.slice(0, watched).join(''), faint: bars.slice(watched).join('') };
}

const record = (x: number, y: number): Motif => ({
  solid: rings(x, y, 46, 7),
  grooves: rings(x, y, 39, 32, 25, 18),
});

const emblem = (solid: string): Motif => ({ solid, faint: 'M0 0h7v150h-7Z' });

export const MOTIFS: Record<WorkType, Motif[]> = {
  film: [
    { solid: 'M24 80V44a26 26 0 0 1 52 0v36Z' },
    { solid: circle(60, 46, 31) },
    { solid: 'M10 80V64h22V48h22V32h22V16h24v64Z' },
    { solid: 'M0 80 100 8v72Z' },
    { solid: 'M12 62a38 38 0 0 1 76 0Z', faint: 'M12 67h76v5H12ZM26 77h48v4H26Z' },
    { solid: 'M50 12 86 80H14Z' },
    { solid: circle(38, 46, 26), faint: circle(64, 46, 26) },
    { solid: 'M14 14h20v66H14ZM66 14h20v66H66Z', faint: 'M40 28h20v52H40Z' },
  ],
  series: [
    episodes(2, 72, 52, 64, 38, 46),
    episodes(3, 40, 60, 48, 70, 54),
    episodes(1, 58, 72, 34, 62, 44),
    episodes(4, 66, 44, 72, 56, 30),
  ],
  music: [record(76, 88), record(24, 88)],
  book: [
    emblem(circle(53, 118, 16)),
    emblem(rings(53, 118, 18, 15.5, 12, 9.5, 6, 3.5)),
    emblem('M53 100 71 118 53 136 35 118Z'),
    emblem('M38 134v-16a15 15 0 0 1 30 0v16Z'),
  ],
};
