import { useEffect, useState } from 'react';
import {
  Animated,
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';
import { useReducedMotion } from '../../hooks/useReducedMotion.js';
import { colors, radii, spacing } from '../../styles/tokens.js';
import { IconButton } from './IconButton.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';

const CLOSE_DRAG_DISTANCE = 90;
const SLIDE_DURATION_MS = 220;

/**
 * A bottom sheet that closes by drag, scrim, close button and Android's back button. `isTall` fills
 * the screen, for a list. `confirmClose`, if given, resolves to whether the user may close it.
 *
 * Children render in Paper's portal, outside the screen's providers (navigation, open trip, form):
 * pass them props, and keep a text field's state in a component inside the sheet.
 */
export function Sheet({ isOpen, onClose, confirmClose, title, isTall, children }) {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const duration = useReducedMotion() ? 0 : SLIDE_DURATION_MS;
  const [offset] = useState(() => new Animated.Value(windowHeight));
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  function slideTo(toValue, onFinished) {
    Animated.timing(offset, { toValue, duration, useNativeDriver: true }).start(
      ({ finished }) => finished && onFinished?.(),
    );
  }

  async function requestClose() {
    if (!confirmClose || (await confirmClose())) onClose();
    else slideTo(0);
  }

  const handleBackPress = useLatestCallback(() => {
    requestClose();
    return true;
  });

  const applyOpenState = useLatestCallback(() => {
    if (!isMounted) return;
    Keyboard.dismiss();
    if (isOpen) slideTo(0);
    else slideTo(windowHeight, () => setIsMounted(false));
  });

  useEffect(() => {
    applyOpenState();
    if (!isOpen) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => subscription.remove();
  }, [isOpen, applyOpenState, handleBackPress]);

  if (!isMounted) return null;

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.setValue(Math.max(0, translationY)))
    .onEnd(({ translationY }) =>
      translationY > CLOSE_DRAG_DISTANCE ? requestClose() : slideTo(0),
    );
  const scrimOpacity = offset.interpolate({ inputRange: [0, windowHeight], outputRange: [1, 0] });

  return (
    <Portal>
      <View
        aria-modal
        aria-hidden={!isOpen}
        onAccessibilityEscape={requestClose}
        style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
      >
        <Animated.View style={[styles.scrim, { opacity: scrimOpacity }]}>
          <Pressable aria-hidden onPress={requestClose} style={styles.fill} />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.frame, { paddingTop: insets.top + 12 }]}
          pointerEvents="box-none"
        >
          <Animated.View
            style={[
              styles.sheet,
              isTall && styles.fill,
              { paddingBottom: insets.bottom + 12, transform: [{ translateY: offset }] },
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View style={styles.handle} />
                <Row isSpread style={styles.header}>
                  <Text variant="heading" role="heading" numberOfLines={2}>
                    {title}
                  </Text>
                  <IconButton
                    icon="close"
                    label="Close"
                    color={colors.secondaryText}
                    onPress={requestClose}
                  />
                </Row>
              </View>
            </GestureDetector>
            {children}
          </Animated.View>
        </KeyboardAvoidingView>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  closing: { pointerEvents: 'none' },
  scrim: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    paddingHorizontal: spacing.screen,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.strongBorder,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 10,
    borderRadius: 2,
    backgroundColor: colors.strongBorder,
  },
  header: { paddingLeft: 4, paddingTop: 4, paddingBottom: 8, marginRight: -6 },
});
