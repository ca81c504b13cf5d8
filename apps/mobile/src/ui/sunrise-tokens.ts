/** `middleOffset` is where the sky reaches `middle`, as a fraction of the layout's `glowRadius`. */
export const sunrisePalettes = {
  workday: {
    center: '#F0875A',
    middle: '#7A3F73',
    edge: '#232659',
    middleOffset: 0.4,
    sun: '#FFD98A',
    farHill: '#4A2A5C',
    nearHill: '#2A1C45',
  },
  dayOff: {
    center: '#6CC3A6',
    middle: '#12666B',
    edge: '#07323F',
    middleOffset: 0.32,
    sun: '#FFF1C2',
    farHill: '#0E5456',
    nearHill: '#083840',
  },
  ringing: {
    center: '#E9804F',
    middle: '#2E2150',
    edge: '#0B0D1C',
    middleOffset: 0.45,
    sun: '#FFD98A',
    farHill: '#2F1C42',
    nearHill: '#151027',
  },
} as const;

/** Distances in dp. The sun's centre is `sunBottom` above the bottom edge and `sunRight` from the right, or centred. */
export const sunriseLayouts = {
  card: { sunRadius: 27, sunRight: 66, sunBottom: 46, glowRadius: 300 },
  header: { sunRadius: 30, sunRight: 74, sunBottom: 46, glowRadius: 330 },
  circle: { sunRadius: 26, sunRight: null, sunBottom: 64, glowRadius: 320 },
  screen: { sunRadius: 62, sunRight: null, sunBottom: 316, glowRadius: 490 },
} as const;

/** The right padding that keeps small text beside the sun at WCAG AA contrast. */
export const sunriseTextInsets = { card: 136, header: 152 } as const;
