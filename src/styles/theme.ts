import type { TextStyle } from 'react-native';

export const colors = {
  accent: '#00DC5A',
  onAccent: '#000000',
  accentText: '#00692E',
  accentTint: '#E2FBEC',
  header: '#000000',
  headerControl: '#222222',
  headerBorder: '#4A4D51',
  headerText: '#FFFFFF',
  headerMutedText: '#A8ADB3',
  background: '#F5F5F5',
  surface: '#FFFFFF',
  surfaceMuted: '#F0F1F2',
  text: '#111111',
  mutedText: '#5F6368',
  border: '#D5D9DD',
  controlBorder: '#80868B',
  accentStrong: '#00A844',
  divider: '#ECEEF0',
  danger: '#C62828',
  dangerTint: '#FDECEC',
  onDanger: '#FFFFFF',
  warning: '#7A4A00',
  warningTint: '#FFF2D9',
  info: '#0B57B0',
  infoTint: '#E3F0FF',
  signatureInk: '#0B1F5C',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** Foreground and background pairs that meet WCAG AA. */
export const tones = {
  neutral: { foreground: 'mutedText', background: 'surfaceMuted' },
  success: { foreground: 'accentText', background: 'accentTint' },
  info: { foreground: 'info', background: 'infoTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  inverse: { foreground: 'accent', background: 'header' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const fonts = {
  regular: 'Outfit_400Regular',
  medium: 'Outfit_500Medium',
  semibold: 'Outfit_600SemiBold',
  bold: 'Outfit_700Bold',
} as const;

export const typography = {
  title: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40 },
  amount: { fontFamily: fonts.semibold, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: fonts.semibold, fontSize: 22, lineHeight: 28 },
  section: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 19 },
  control: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 19 },
  tile: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 17 },
  badge: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radii = { input: 12, card: 16, sheet: 24, round: 999 } as const;

export const sizes = {
  touchTarget: 44,
  input: 52,
  button: 56,
  dialogWidth: 480,
  contentWidth: 720,
  twoColumnWidth: 1160,
} as const;

export const ANIMATION_DURATION_MS = 200;
export const MAX_FONT_SCALE = 2;
/** For text in bars and tiles, which cannot scroll. */
export const MAX_COMPACT_FONT_SCALE = 1.3;
