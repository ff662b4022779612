import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';
import { LOGO_SHAPES, LOGO_STROKE_WIDTH } from '../../styles/logo.js';
import { colors } from '../../styles/tokens.js';

const DISC_SIZE = 112;
const GLOW_SIZE = 288;

/** The logo on a disc, with a glow that takes no layout space. */
export function BrandMark() {
  const center = GLOW_SIZE / 2;
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={GLOW_SIZE} height={GLOW_SIZE} style={styles.canvas}>
        <Defs>
          <RadialGradient id="glow">
            <Stop offset="0" stopColor={colors.accent} stopOpacity={0.24} />
            <Stop offset="0.55" stopColor={colors.accent} stopOpacity={0.07} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={center} cy={center} r={center} fill="url(#glow)" />
        <Circle
          cx={center}
          cy={center}
          r={DISC_SIZE / 2}
          fill={colors.raised}
          stroke={colors.strongBorder}
        />
        <G transform={`translate(${center - 30} ${center - 30}) scale(0.6)`}>
          {LOGO_SHAPES.map(({ path, opacity }) => (
            <Path
              key={path}
              d={path}
              opacity={opacity}
              fill={colors.brightAccent}
              stroke={colors.brightAccent}
              strokeWidth={LOGO_STROKE_WIDTH}
              strokeLinejoin="round"
            />
          ))}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: DISC_SIZE, height: DISC_SIZE, pointerEvents: 'none' },
  canvas: {
    position: 'absolute',
    top: (DISC_SIZE - GLOW_SIZE) / 2,
    left: (DISC_SIZE - GLOW_SIZE) / 2,
  },
});
