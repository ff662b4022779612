import { useTheme } from 'react-native-paper';

/** Paper's provider tracks the system's reduce-motion setting as an animation scale of 0. */
export function useReducedMotion() {
  return useTheme().animation.scale === 0;
}
