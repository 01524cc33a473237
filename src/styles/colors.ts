import { darkPalette, lightPalette } from './palette';

/** Colours by role. `colors.test.js` holds their contrast. */
export const light = {
  background: '#F1F3F2',
  surface: '#FFFFFF',
  pressed: '#E4E8E6',
  divider: '#DDE2DF',
  outline: '#7A8580',
  text: '#131816',
  muted: '#56605B',
  accent: '#0A6B45',
  accentPressed: '#075235',
  accentSoft: '#DDF0E6',
  accentSoftPressed: '#C3E3D2',
  onAccent: '#FFFFFF',
  good: '#0A6B45',
  poor: '#8F4E00',
  estimated: '#1B57A6',
  bad: '#B3261E',
  badSoft: '#FCE9E7',
  badSoftPressed: '#F8D5D1',
  upcoming: '#0A6B45',
  upcomingSoft: '#DDF0E6',
  due: '#8F4E00',
  dueSoft: '#FCEFD9',
  overdue: '#B3261E',
  overdueSoft: '#FCE9E7',
  sign: '#0A6B45',
  signPoor: '#7A4410',
  signEstimated: '#184E94',
  onSign: '#FFFFFF',
  onSignMuted: '#E3EBE7',
  inverse: '#1F2623',
  inversePressed: '#36403B',
  onInverse: '#FFFFFF',
  inverseAccent: '#5CD39A',
  scrim: '#000000',
  switchThumb: '#FFFFFF',
  ...lightPalette,
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

export const dark: Colors = {
  background: '#0E1110',
  surface: '#1A1E1C',
  pressed: '#2A302D',
  divider: '#2C322F',
  outline: '#747F7A',
  text: '#EEF2F0',
  muted: '#A3ADA8',
  accent: '#5CD39A',
  accentPressed: '#45B881',
  accentSoft: '#173527',
  accentSoftPressed: '#214A37',
  onAccent: '#04261A',
  good: '#5CD39A',
  poor: '#F2B661',
  estimated: '#8DB8F5',
  bad: '#FF9A91',
  badSoft: '#3D1D1A',
  badSoftPressed: '#552824',
  upcoming: '#5CD39A',
  upcomingSoft: '#173527',
  due: '#F2B661',
  dueSoft: '#3B2A10',
  overdue: '#FF9A91',
  overdueSoft: '#3D1D1A',
  sign: '#0D5237',
  signPoor: '#5E3710',
  signEstimated: '#173F75',
  onSign: '#FFFFFF',
  onSignMuted: '#D5DEDA',
  inverse: '#E4E8E6',
  inversePressed: '#D2D8D5',
  onInverse: '#131816',
  inverseAccent: '#075235',
  scrim: '#000000',
  switchThumb: '#FFFFFF',
  ...darkPalette,
};

/** A reminder's state: its words and its bar, and the ground of its words. */
export const REMINDER_COLORS = {
  upcoming: { ink: 'upcoming', fill: 'upcomingSoft' },
  due: { ink: 'due', fill: 'dueSoft' },
  overdue: { ink: 'overdue', fill: 'overdueSoft' },
  done: { ink: 'muted', fill: 'background' },
} as const satisfies Record<string, { ink: ColorName; fill: ColorName }>;

/** The colour of an economy figure, by how it stands against the driver's usual. */
export const RATING_COLORS = {
  good: 'good',
  usual: 'text',
  poor: 'poor',
  doubtful: 'muted',
} as const satisfies Record<string, ColorName>;
