import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion.js';
import { colors, radii, spacing } from '../../styles/tokens.js';
import { Card } from './Card.js';
import { Column, Row } from './Layout.js';

const TALL_CARD_HEIGHT = 100;

/** Pulsing placeholder cards, one for each height in `cardHeights`. */
export function Skeleton({ cardHeights = [74, 74, 74, 74] }) {
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const fadeTo = (toValue) =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: true });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.list, { opacity }]}
    >
      {cardHeights.map((height, index) => (
        <Card key={index} style={[styles.card, { height }]}>
          <Row>
            <View style={styles.tile} />
            <Column isFlexible gap={8}>
              <View style={[styles.bar, { width: '62%' }]} />
              <View style={[styles.bar, { width: '38%' }]} />
            </Column>
          </Row>
          {height > TALL_CARD_HEIGHT && <View style={styles.bar} />}
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.gap },
  card: { justifyContent: 'space-between' },
  tile: { width: 40, height: 40, borderRadius: radii.tile, backgroundColor: colors.control },
  bar: { height: 12, borderRadius: 6, backgroundColor: colors.control },
});
