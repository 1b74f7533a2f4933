/** The palette of the app and of the server-rendered pages. */
export const colors = {
  canvas: '#000000',
  surface: '#111111',
  raised: '#222222',
  ink: '#F2F2F2',
  body: '#CCCCCC',
  muted: '#999999',
  accent: '#C9F24B',
  accentWash: '#232E0A',
  danger: '#FF7A70',
  dangerWash: '#240F0D',
  gold: '#E9B949',
  silver: '#C4CAD2',
  bronze: '#D08C5B',
  outline: '#707070',
  hairline: '#2A2A2A',
  track: '#333333',
  scrim: '#000000AB',
  transparent: '#00000000',
  grass: '#10301D',
  grassDark: '#0D2818',
  pitchLine: '#3C5F49',
} as const;

export type ColorName = keyof typeof colors;
