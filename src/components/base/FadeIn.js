import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion.js';

/** Fills the screen's body and fades in when mounted, as content that replaces a skeleton does. */
export function FadeIn({ children }) {
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));

  useEffect(() => {
    Animated.timing(opacity, { toValue: 1, duration: 180, useNativeDriver: true }).start();
  }, [opacity]);

  return <Animated.View style={{ flex: 1, opacity }}>{children}</Animated.View>;
}
