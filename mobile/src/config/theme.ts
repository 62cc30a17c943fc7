import { createStyleMap } from './styleMap';

export const colors = {
  page: '#090d16',
  card: '#0f172a',
  inset: '#020617',
  border: '#1e293b',
  strongBorder: '#334155',
  inputBorder: '#64748b',
  scrim: '#020617d9',
  primaryFill: '#4f46e5',
  selectedFill: '#4f46e533',
  successFill: '#047857',
  infoFill: '#0369a1',
  dangerFill: '#dc2626',
} as const;

/** Text colours. Each has a contrast of at least 4.5:1 on the page, a card and its own tint. */
export const tones = {
  primary: '#ffffff',
  secondary: '#cbd5e1',
  muted: '#94a3b8',
  accent: '#818cf8',
  accentOnTint: '#a5b4fc',
  success: '#34d399',
  info: '#38bdf8',
  warning: '#fbbf24',
  violet: '#c084fc',
  danger: '#fca5a5',
} as const;

export type Tone = keyof typeof tones;

const tintStyles = createStyleMap(tones, (color) => ({
  backgroundColor: `${color}26`,
  borderColor: `${color}59`,
  borderWidth: 1,
}));

/** A 15% fill and a 35% border in one tone. */
export function getTintStyle(tone: Tone) {
  return tintStyles[tone];
}

export const radii = { badge: 6, chip: 8, control: 12, row: 14, card: 16, sheet: 24 } as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

/** Without line heights, a line with Chinese in it is taller than the Latin line beside it. */
export const typography = {
  brand: { fontSize: 24, lineHeight: 30, fontWeight: '800' },
  page: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  name: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  title: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21 },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
} as const;

/** Text follows the phone's font size up to this multiple. */
export const MAX_FONT_SCALE = 2;
/** The limit for text that is pinned to the screen or cannot wrap, as in badges and tiles. */
export const MAX_COMPACT_FONT_SCALE = 1.25;

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 600;
