const light = {
  background: '#F7F4EF',
  surface: '#FFFFFF',
  raised: '#FFFFFF',
  well: '#EEEAE3',
  fill: '#EEEAE3',
  divider: '#E4DFD7',
  outline: '#857E74',
  scrim: '#14121099',
  text: '#1C1917',
  textSecondary: '#554F48',
  textMuted: '#6B645C',
  onAccent: '#FFFFFF',
  accent: '#BF3418',
  accentSoft: '#FCECE6',
  break: '#0B6E69',
  breakSoft: '#E0F1EE',
  success: '#27693A',
  successSoft: '#E5F2E6',
  warning: '#835400',
  warningSoft: '#FBF0D7',
  danger: '#A61E42',
  dangerSoft: '#FBE8EC',
  info: '#2C5A9C',
  infoSoft: '#E7EEF9',
} as const;

export type ColorName = keyof typeof light;
export type Colors = Record<ColorName, `#${string}`>;

const dark: Colors = {
  background: '#141210',
  surface: '#25211E',
  raised: '#2B2724',
  well: '#1C1917',
  fill: '#39342F',
  divider: '#403A35',
  outline: '#8C847A',
  scrim: '#000000A6',
  text: '#F5F1EB',
  textSecondary: '#C9C2B8',
  textMuted: '#A8A096',
  onAccent: '#141210',
  accent: '#FF8062',
  accentSoft: '#3F211A',
  break: '#56CFC2',
  breakSoft: '#14312E',
  success: '#7FCB8F',
  successSoft: '#1B3020',
  warning: '#E8B75C',
  warningSoft: '#382B12',
  danger: '#FF8FA6',
  dangerSoft: '#3E1C25',
  info: '#92B8F2',
  infoSoft: '#1C2A40',
};

export type Scheme = 'light' | 'dark';

export const palettes: Record<Scheme, Colors> = { light, dark };

const PROJECT_COLORS = {
  light: ['#3868B0', '#8A4A9C', '#96670C', '#5F6B7A', '#55762B', '#B0467A', '#5A54B8', '#8C5C40'],
  dark: ['#82AAEA', '#C99ADB', '#DDB052', '#A3AFBE', '#A3C472', '#EC96BF', '#A8A3F2', '#CFA386'],
} as const;

export function projectColorIn(scheme: Scheme, index: number | null): `#${string}` {
  return (index === null ? undefined : PROJECT_COLORS[scheme][index]) ?? palettes[scheme].textMuted;
}

/** A strong colour for text, and the soft one to put behind it. */
export const tones = {
  neutral: { strong: 'textSecondary', soft: 'fill' },
  accent: { strong: 'accent', soft: 'accentSoft' },
  break: { strong: 'break', soft: 'breakSoft' },
  success: { strong: 'success', soft: 'successSoft' },
  warning: { strong: 'warning', soft: 'warningSoft' },
  danger: { strong: 'danger', soft: 'dangerSoft' },
  info: { strong: 'info', soft: 'infoSoft' },
} as const;
export type Tone = keyof typeof tones;

export const typeScale = {
  timer: { fontSize: 72, lineHeight: 80, fontWeight: '500' },
  largeTitle: { fontSize: 32, lineHeight: 40, fontWeight: '700' },
  amount: { fontSize: 28, lineHeight: 32, fontWeight: '600' },
  title: { fontSize: 24, lineHeight: 28, fontWeight: '700' },
  headline: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 20, fontWeight: '400' },
  callout: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  meta: { fontSize: 13, lineHeight: 16, fontWeight: '400' },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const;

export const space = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 20, xl: 24, xxl: 32, huge: 48 };
export const radius = { tag: 6, control: 12, card: 16, sheet: 24, round: 999 };

export const TOUCH_TARGET = 44;
/** Lists and forms are no wider than this on a tablet or desktop. */
export const READABLE_WIDTH = 680;
/** From this window width on, the tabs are a sidebar. */
export const WIDE_WINDOW = 768;
