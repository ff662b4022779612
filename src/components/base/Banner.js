import { StyleSheet, View } from 'react-native';
import { colors, getTint, MIN_TARGET_SIZE } from '../../styles/tokens.js';
import { Icon } from './Icon.js';
import { Column, Row } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A tinted notice. With `onPress` it shows `actionLabel` or a chevron; `children` go underneath. */
export function Banner({
  text,
  detail,
  icon = 'warning',
  color = colors.warning,
  onPress,
  actionLabel,
  children,
}) {
  const style = [
    styles.banner,
    { backgroundColor: getTint(color, 0.12), borderColor: getTint(color, 0.35) },
  ];
  const content = (
    <>
      <Row gap={10}>
        <Icon name={icon} size={18} color={color} />
        <Column isFlexible gap={2}>
          <Text style={styles.text}>{text}</Text>
          {Boolean(detail) && <Text variant="caption">{detail}</Text>}
        </Column>
        {onPress && actionLabel && (
          <Text color={color} style={styles.text}>
            {actionLabel}
          </Text>
        )}
        {onPress && !actionLabel && <Icon name="chevron-forward" size={18} color={color} />}
      </Row>
      {children}
    </>
  );
  if (!onPress) {
    return (
      <View role="alert" style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} pressedScale={0.985} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 16,
    borderWidth: 1,
  },
  text: { fontWeight: '600' },
});
