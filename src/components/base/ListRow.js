import { StyleSheet } from 'react-native';
import { Card } from './Card.js';
import { Icon, IconTile } from './Icon.js';
import { Column, Row } from './Layout.js';
import { Text } from './Text.js';

/** The content of a list row: an icon tile or `leading`, two lines of text, and `trailing`. */
export function RowContent({ icon, iconColor, leading, title, titleColor, subtitle, trailing }) {
  return (
    <Row>
      {icon ? <IconTile name={icon} color={iconColor} /> : leading}
      <Column isFlexible gap={2}>
        <Text variant="strong" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
      </Column>
      {trailing}
    </Row>
  );
}

/** A card holding RowContent. With `onPress` and no `trailing` it shows a chevron. */
export function ListRow({ onPress, label, trailing, ...content }) {
  return (
    <Card onPress={onPress} label={label} style={styles.card}>
      <RowContent
        {...content}
        trailing={trailing ?? (onPress && <Icon name="chevron-forward" size={18} />)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 14 },
});
