const lightColors = {
  background: '#F7F3EC',
  surface: '#FFFFFF',
  surfaceRaised: '#EDE7DC',
  text: '#1B1D26',
  textSecondary: '#585E6E',
  accent: '#FFAB3D',
  onAccent: '#2A1700',
  accentText: '#8F4400',
  accentContainer: '#FFEBCF',
  dayOff: '#0F6B57',
  dayOffContainer: '#D9F1E8',
  error: '#A8231B',
  errorContainer: '#FDE2DE',
  inverseSurface: '#272E42',
  inverseText: '#F3F0E9',
  inverseAccent: '#FFB454',
  onSunrise: '#FFFFFF',
  ripple: '#1B1D261F',
  scrim: '#0E111A80',
};

export type ColorRole = keyof typeof lightColors;
export type Colors = Record<ColorRole, string>;

const darkColors: Colors = {
  background: '#0E111A',
  surface: '#1A1F2E',
  surfaceRaised: '#272E42',
  text: '#F3F0E9',
  textSecondary: '#A9B0C2',
  accent: '#FFB454',
  onAccent: '#2A1700',
  accentText: '#FFB454',
  accentContainer: '#3A2C1A',
  dayOff: '#7FD6BC',
  dayOffContainer: '#16352F',
  error: '#FFB4AB',
  errorContainer: '#4A1A17',
  inverseSurface: '#F3F0E9',
  inverseText: '#1B1D26',
  inverseAccent: '#8F4400',
  onSunrise: '#FFFFFF',
  ripple: '#F3F0E929',
  scrim: '#000000A6',
};

export const colorSchemes = { light: lightColors, dark: darkColors };

/** Foreground and background pairs for badges, banners and tinted buttons. */
export const tones = {
  info: { foreground: 'textSecondary', background: 'surfaceRaised' },
  warning: { foreground: 'accentText', background: 'accentContainer' },
  dayOff: { foreground: 'dayOff', background: 'dayOffContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
} as const satisfies Record<string, { foreground: ColorRole; background: ColorRole }>;

export type Tone = keyof typeof tones;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { inner: 4, badge: 8, control: 16, group: 22, card: 24, summary: 28, pill: 999 } as const;

export const sizes = { touchTarget: 48, chip: 40, tabBar: 64, floatingActionButton: 64, maxContentWidth: 600 } as const;

export const fontFamilies = {
  regular: 'Figtree_400Regular',
  medium: 'Figtree_500Medium',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
} as const;

export const typeScale = {
  hero: { fontFamily: fontFamilies.medium, fontSize: 56, lineHeight: 68, letterSpacing: -1.7 },
  display: { fontFamily: fontFamilies.bold, fontSize: 34, lineHeight: 39, letterSpacing: -0.7 },
  title: { fontFamily: fontFamilies.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  subheading: { fontFamily: fontFamilies.semibold, fontSize: 20, lineHeight: 26 },
  button: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 18 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
} as const;

export const motion = {
  fadeMs: 150,
  haloPulseMs: 3000,
  spring: { duration: 300, dampingRatio: 0.85 },
} as const;

export const DISABLED_OPACITY = 0.45;
export const FLOATING_SHADOW = '0 6px 16px rgba(0, 0, 0, 0.22)';
