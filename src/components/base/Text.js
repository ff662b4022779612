import { Text as NativeText } from 'react-native';
import { colors, typography } from '../../styles/tokens.js';

// Display sizes are already large, so they grow less with the system's font size.
const MAX_SCALE_BY_VARIANT = { hero: 1.2, title: 1.3, heading: 1.5, time: 1.5 };

/** `variant` is a key of `typography`. */
export function Text({ variant = 'body', color, align, style, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALE_BY_VARIANT[variant] ?? 2}
      style={[
        { color: colors.text, flexShrink: 1 },
        typography[variant],
        color && { color },
        align && { textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
