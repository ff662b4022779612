import { useState } from 'react';
import { Animated, Pressable } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion.js';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** A Pressable that springs and dims while pressed. `label` is for screen readers. */
export function Touchable({ label, role = 'button', pressedScale = 0.97, style, ...props }) {
  const isMotionReduced = useReducedMotion();
  const [pressProgress] = useState(() => new Animated.Value(0));

  function animateTo(toValue) {
    Animated.spring(pressProgress, {
      toValue,
      speed: 40,
      bounciness: 4,
      useNativeDriver: true,
    }).start();
  }

  const interpolateTo = (pressedValue) =>
    pressProgress.interpolate({ inputRange: [0, 1], outputRange: [1, pressedValue] });

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      onPressIn={() => animateTo(1)}
      onPressOut={() => animateTo(0)}
      style={[
        style,
        {
          opacity: interpolateTo(0.8),
          transform: [{ scale: interpolateTo(isMotionReduced ? 1 : pressedScale) }],
        },
      ]}
      {...props}
    />
  );
}
