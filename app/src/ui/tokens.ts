const light = {
  background: '#FAF7F2',
  raised: '#F0EBE2',
  line: '#E2DBCF',
  off: '#CFC6B7',
  ink: '#1C1A17',
  muted: '#655E54',
  accent: '#B4401F',
};

export type Colors = typeof light;

const dark: Colors = {
  background: '#141311',
  raised: '#22201D',
  line: '#302D29',
  off: '#4A453E',
  ink: '#F2EDE4',
  muted: '#A69E91',
  accent: '#F08A5D',
};

export const SCHEMES = { light, dark };

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 40 } as const;

export const radius = { cover: 4, control: 12, sheet: 20, round: 999 } as const;

/** The least height and width of anything that can be tapped. */
export const TARGET = 44;

export const READABLE_WIDTH = 640;

export const TITLE_FONT = 'Fraunces';

export const TYPE = {
  display: { fontFamily: TITLE_FONT, fontSize: 27, lineHeight: 32 },
  title: { fontFamily: TITLE_FONT, fontSize: 22, lineHeight: 27 },
  heading: { fontFamily: TITLE_FONT, fontSize: 17, lineHeight: 22 },
  prose: { fontSize: 17, lineHeight: 25 },
  body: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  small: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 11, lineHeight: 14 },
} as const;
