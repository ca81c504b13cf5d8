import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Text } from './text';
import type { ColorRole } from './tokens';

// `reservedWidth` is the screen width that margins and neighbouring controls occupy.
const TIME_SIZES = {
  ringing: { baseFontSize: 112, maxFontScale: 1, reservedWidth: 32 },
  editor: { baseFontSize: 72, maxFontScale: 1.2, reservedWidth: 96 },
  summary: { baseFontSize: 68, maxFontScale: 1.1, reservedWidth: 164 },
  card: { baseFontSize: 44, maxFontScale: 1.4, reservedWidth: 140 },
};

const CHARACTER_WIDTH_EM = 0.54;
const PERIOD_WIDTH_EM = 0.64;
const PERIOD_SCALE = 0.38;
const TRACKING_EM = -0.03;
const LINE_HEIGHT_EM = 1.12;

type TimeTextProps = {
  digits: string;
  period: string | null;
  size: keyof typeof TIME_SIZES;
  color?: ColorRole;
};

/** A clock time on one line. It follows the system font scale only as far as the screen width allows. */
export function TimeText({ digits, period, size, color }: TimeTextProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const { baseFontSize, maxFontScale, reservedWidth } = TIME_SIZES[size];
  const widthEm = digits.length * CHARACTER_WIDTH_EM + (period ? PERIOD_WIDTH_EM : 0);
  const fontSize = Math.min(baseFontSize * Math.min(fontScale, maxFontScale), (width - reservedWidth) / widthEm);
  const lineHeight = Math.ceil(fontSize * LINE_HEIGHT_EM);

  return (
    <Text
      allowFontScaling={false}
      color={color}
      weight="medium"
      isTabular
      style={{ fontSize, lineHeight, height: lineHeight, letterSpacing: fontSize * TRACKING_EM }}
    >
      {digits}
      {period && (
        <Text
          allowFontScaling={false}
          style={{ fontSize: fontSize * PERIOD_SCALE, letterSpacing: 0 }}
        >{`\u00A0${period}`}</Text>
      )}
    </Text>
  );
}
