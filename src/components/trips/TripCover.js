import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, tripPalette } from '../../styles/tokens.js';
import { Card } from '../base/Card.js';

export function getTripColors({ color }) {
  return tripPalette[color ?? 'gold'];
}

/** A card in a trip's colour, with a route drawn across its corner. */
export function TripCover({ trip, children, ...cardProps }) {
  const { solid, shade } = getTripColors(trip);
  return (
    <Card isDiagonal gradient={[shade, colors.surface]} style={styles.cover} {...cardProps}>
      <Svg aria-hidden width={190} height={104} opacity={0.3} style={styles.artwork}>
        <Path
          d="M24 66 C64 20 108 104 200 56"
          fill="none"
          stroke={solid}
          strokeWidth={1.5}
          strokeDasharray="1 7"
          strokeLinecap="round"
        />
        <Circle cx={24} cy={66} r={3.5} fill={solid} />
      </Svg>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: {
    minHeight: 150,
    padding: 18,
    justifyContent: 'space-between',
    gap: 22,
    borderColor: colors.strongBorder,
  },
  artwork: { position: 'absolute', top: 0, right: 0 },
});
