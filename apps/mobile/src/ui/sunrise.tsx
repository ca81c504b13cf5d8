import { useId, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { SunriseHalo } from './sunrise-halo';
import { sunriseLayouts, sunrisePalettes } from './sunrise-tokens';

const HALO_SCALES = [2.1, 1.5];

// In these paths, x is a percentage of the width and y is dp below the sun's centre.
const FAR_HILL_PATH = 'M0 21C12 10 25 15 38 18S60 16 70 10S90 -1 100 4V2000H0Z';
const NEAR_HILL_PATH = 'M0 40C15 40 32 47 50 39S72 24 83 28S95 29 100 22V2000H0Z';

type SunriseProps = {
  variant: keyof typeof sunrisePalettes;
  layout: keyof typeof sunriseLayouts;
  /** Overrides the layout's distance from the bottom edge to the sun's centre. */
  sunBottom?: number;
};

/** A decorative background that fills its parent. The parent clips it to its own corners. */
export function Sunrise({ variant, layout, sunBottom = sunriseLayouts[layout].sunBottom }: SunriseProps): ReactElement {
  const gradientId = useId();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const palette = sunrisePalettes[variant];
  const { sunRadius, sunRight, glowRadius } = sunriseLayouts[layout];
  const sunX = sunRight === null ? width / 2 : width - sunRight;
  const sunY = height - sunBottom;

  return (
    <View
      aria-hidden
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      style={[StyleSheet.absoluteFill, styles.container, { backgroundColor: palette.edge }]}
    >
      {width > 0 && (
        <>
          <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
            <Defs>
              <RadialGradient id={gradientId} cx={sunX} cy={sunY} r={glowRadius} gradientUnits="userSpaceOnUse">
                <Stop offset={0} stopColor={palette.center} />
                <Stop offset={palette.middleOffset} stopColor={palette.middle} />
                <Stop offset={1} stopColor={palette.edge} />
              </RadialGradient>
            </Defs>
            <Rect width={width} height={height} fill={`url(#${gradientId})`} />
          </Svg>
          {HALO_SCALES.map((haloScale) => (
            <SunriseHalo
              key={haloScale}
              centerX={sunX}
              centerY={sunY}
              radius={sunRadius * haloScale}
              color={palette.sun}
              isPulsing={variant === 'ringing'}
            />
          ))}
          <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
            <Circle cx={sunX} cy={sunY} r={sunRadius} fill={palette.sun} />
            <G transform={`translate(0 ${sunY}) scale(${width / 100} 1)`}>
              <Path d={FAR_HILL_PATH} fill={palette.farHill} />
              <Path d={NEAR_HILL_PATH} fill={palette.nearHill} />
            </G>
          </Svg>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', pointerEvents: 'none' },
});
