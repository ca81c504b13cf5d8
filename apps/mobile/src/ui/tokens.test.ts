import { sunriseLayouts, sunrisePalettes, sunriseTextInsets } from './sunrise-tokens';
import { colorSchemes, tones, type ColorRole } from './tokens';

const WCAG_AA_RATIO = 4.5;

type Rgb = number[];

function parseColor(hex: string): Rgb {
  return [1, 3, 5].map((offset) => parseInt(hex.slice(offset, offset + 2), 16) / 255);
}

function getLuminance(color: Rgb): number {
  const [red, green, blue] = color.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first: Rgb, second: Rgb): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function getSkyColor(
  variant: keyof typeof sunrisePalettes,
  layout: keyof typeof sunriseLayouts,
  distanceFromSun: number,
): Rgb {
  const { center, middle, middleOffset } = sunrisePalettes[variant];
  const fraction = Math.min(1, distanceFromSun / (sunriseLayouts[layout].glowRadius * middleOffset));
  return parseColor(center).map((channel, index) => channel + (parseColor(middle)[index] - channel) * fraction);
}

const foregrounds: ColorRole[] = ['text', 'textSecondary', 'accentText', 'dayOff', 'error'];
const backgrounds: ColorRole[] = ['background', 'surface', 'surfaceRaised', 'accentContainer'];
const colorPairs: [ColorRole, ColorRole][] = [
  ...foregrounds.flatMap((foreground) =>
    backgrounds.map((background): [ColorRole, ColorRole] => [foreground, background]),
  ),
  ...Object.values(tones).map(({ foreground, background }): [ColorRole, ColorRole] => [foreground, background]),
  ['onAccent', 'accent'],
  ['inverseText', 'inverseSurface'],
  ['inverseAccent', 'inverseSurface'],
];

test('black on white has a contrast ratio of 21', () => {
  expect(getContrastRatio(parseColor('#000000'), parseColor('#FFFFFF'))).toBeCloseTo(21);
});

describe.each(Object.entries(colorSchemes))('the %s scheme', (_name, colors) => {
  test.each(colorPairs)('%s on %s meets WCAG AA', (foreground, background) => {
    expect(getContrastRatio(parseColor(colors[foreground]), parseColor(colors[background]))).toBeGreaterThanOrEqual(
      WCAG_AA_RATIO,
    );
  });
});

test.each([
  ['workday', 'card'],
  ['dayOff', 'card'],
  ['workday', 'header'],
] as const)('text at the inset of the %s sunrise %s meets WCAG AA', (variant, layout) => {
  const skyColor = getSkyColor(variant, layout, sunriseTextInsets[layout] - sunriseLayouts[layout].sunRight);

  expect(getContrastRatio(parseColor(colorSchemes.light.onSunrise), skyColor)).toBeGreaterThanOrEqual(WCAG_AA_RATIO);
});

test('text beyond the outer halo of the ringing sunrise meets WCAG AA', () => {
  const skyColor = getSkyColor('ringing', 'screen', 146);

  expect(getContrastRatio(parseColor(colorSchemes.dark.text), skyColor)).toBeGreaterThanOrEqual(WCAG_AA_RATIO);
});
