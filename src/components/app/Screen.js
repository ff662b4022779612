import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../styles/tokens.js';
import { ConnectionNotice } from './ConnectionNotice.js';
import { ScreenHeader } from './ScreenHeader.js';

/**
 * The frame of every screen: safe areas, keyboard avoidance, header and connection notice. `footer`
 * stays above the keyboard. Other props go to ScreenHeader, which is left out if there are none.
 */
export function Screen({ footer, children, ...headerProps }) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <View style={[styles.frame, { paddingBottom: isAboveTabBar ? 0 : insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
        {Object.keys(headerProps).length > 0 && <ScreenHeader {...headerProps} />}
        <ConnectionNotice />
        <View style={styles.fill}>{children}</View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

/** The usual body of a Screen: scrolls, with the screen margin and a gap between children. */
export function ScrollBody({ hasFloatingButton, contentStyle, ...props }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.body, hasFloatingButton && styles.clearance, contentStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  footer: { paddingHorizontal: spacing.screen, paddingVertical: 10, gap: 8 },
  body: {
    flexGrow: 1,
    paddingHorizontal: spacing.screen,
    paddingTop: 4,
    paddingBottom: 24,
    gap: spacing.gap,
  },
  clearance: { paddingBottom: spacing.floatingButtonClearance },
});
