export const colors = {
  primary: '#035DF9',
  primaryTint: '#F0F5FF',
  primarySoft: '#BCD3FD',
  green: '#0B7F49',
  greenTint: '#E7F6EE',
  orange: '#CC3700',
  orangeTint: '#FFF0E9',
  pink: '#B83A9C',
  pinkTint: '#FDF0FA',
  star: '#FFB000',
  text: '#111827',
  secondary: '#5B6472',
  disabled: '#A9B0BB',
  border: '#E5E7EB',
  handle: '#D1D5DB',
  surface: '#F8FAFC',
  muted: '#F3F4F6',
  skeleton: '#EDEFF3',
  range: '#E7F6EE',
  success: '#15803D',
  successTint: '#F0FDF4',
  warning: '#B45309',
  warningTint: '#FFFBEB',
  warningBorder: '#FDE9B8',
  danger: '#B91C1C',
  dangerTint: '#FEF2F2',
  background: '#FFFFFF',
  inverse: '#FFFFFF',
  inverseMuted: 'rgba(255, 255, 255, 0.7)',
  inverseTrack: 'rgba(255, 255, 255, 0.35)',
  scrim: 'rgba(17, 24, 39, 0.65)',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

export const tones = {
  primary: { foreground: 'primary', background: 'primaryTint' },
  green: { foreground: 'green', background: 'greenTint' },
  pink: { foreground: 'pink', background: 'pinkTint' },
  orange: { foreground: 'orange', background: 'orangeTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  neutral: { foreground: 'secondary', background: 'muted' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

const accentTones = ['primary', 'green', 'pink', 'orange'] as const;

/** Cycles through the accents, so that adjacent items have different colours. */
export function getAccentTone(index: number): Tone {
  return accentTones[index % accentTones.length] ?? 'primary';
}

export const gradients = {
  photoCaption: [
    'rgba(11, 18, 40, 0)',
    'rgba(11, 18, 40, 0.6)',
    'rgba(11, 18, 40, 0.85)',
    'rgba(11, 18, 40, 0.95)',
  ],
  pageFade: ['rgba(255, 255, 255, 0)', 'rgba(255, 255, 255, 0.96)', '#FFFFFF', '#FFFFFF'],
} as const;

export const illustrationColors = {
  skyTop: '#D6E5FF',
  skyBottom: '#FFF3E0',
  farDune: '#FBDDB4',
  middleDune: '#F6C58C',
  nearDune: '#EDAA6A',
  shadow: '#C9844A',
} as const;

export const fonts = {
  regular: 'IBMPlexSansArabic_400Regular',
  medium: 'IBMPlexSansArabic_500Medium',
  semibold: 'IBMPlexSansArabic_600SemiBold',
  bold: 'IBMPlexSansArabic_700Bold',
} as const;

export const typography = {
  display: { fontSize: 26, lineHeight: 34, fontFamily: fonts.bold },
  title: { fontSize: 22, lineHeight: 30, fontFamily: fonts.bold },
  heading: { fontSize: 18, lineHeight: 26, fontFamily: fonts.semibold },
  subheading: { fontSize: 16, lineHeight: 24, fontFamily: fonts.semibold },
  body: { fontSize: 15, lineHeight: 22, fontFamily: fonts.regular },
  label: { fontSize: 14, lineHeight: 20, fontFamily: fonts.regular },
  caption: { fontSize: 13, lineHeight: 20, fontFamily: fonts.regular },
  footnote: { fontSize: 12, lineHeight: 18, fontFamily: fonts.regular },
} as const;

/**
 * Text is clipped to its box. The dots of ي end 0.04 em below the font's 1.5 em line, and extra height
 * is split between top and bottom, so Arabic needs lines of at least 1.58 em.
 */
export const arabicTypography: Record<keyof typeof typography, { lineHeight: number }> = {
  display: { lineHeight: 42 },
  title: { lineHeight: 36 },
  heading: { lineHeight: 30 },
  subheading: { lineHeight: 26 },
  body: { lineHeight: 24 },
  label: { lineHeight: 23 },
  caption: { lineHeight: 21 },
  footnote: { lineHeight: 19 },
};

/**
 * Upper bounds on the system font scale: `fixed` applies to text in a fixed-size shape, and
 * `repeated` to such text that the screen also shows at full scale.
 */
export const fontScaleLimits = { flowing: 2, fixed: 1.3, repeated: 1.1 } as const;

export const spacing = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  gutter: 20,
  section: 24,
} as const;

export type SpacingName = keyof typeof spacing;

export const radii = { mark: 6, input: 12, row: 16, card: 20, sheet: 24, full: 999 } as const;

export const sizes = {
  header: 56,
  button: 52,
  touchTarget: 44,
  smallControl: 34,
  tabBar: 64,
  tabPill: 48,
  thumbnail: 48,
  mark: 20,
  hairline: 1,
  outline: 2,
} as const;

export const iconSizes = { xs: 14, sm: 16, md: 20, lg: 24 } as const;

export const opacities = { pressed: 0.65, disabled: 0.4 } as const;

export const shadows = {
  card: { boxShadow: '0 4px 14px rgba(17, 24, 39, 0.1)' },
  floating: { boxShadow: '0 8px 20px rgba(17, 24, 39, 0.22)' },
  tabBar: { boxShadow: '0 8px 20px rgba(3, 93, 249, 0.25)' },
} as const;

export const springs = { snappy: { damping: 30, stiffness: 320, mass: 1 } } as const;

export const durations = { fade: 200, camera: 500, pulse: 800 } as const;
