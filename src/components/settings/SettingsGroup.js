import { Children, Fragment } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors } from '../../styles/tokens.js';
import { Card } from '../base/Card.js';
import { Icon } from '../base/Icon.js';
import { Divider } from '../base/Layout.js';
import { RowContent } from '../base/ListRow.js';
import { Touchable } from '../base/Touchable.js';

/** A card with a divider between its rows. */
export function SettingsGroup({ children }) {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** With `onPress` and no `trailing` it shows a chevron. Other props go to RowContent. */
export function SettingsRow({ icon, color, role, isLoading, onPress, trailing, ...content }) {
  const leading = isLoading ? (
    <ActivityIndicator color={color} style={styles.spinner} />
  ) : (
    icon && <Icon name={icon} size={22} color={color ?? colors.accent} />
  );
  const row = (
    <RowContent
      leading={leading}
      titleColor={color}
      trailing={trailing ?? (onPress && <Icon name="chevron-forward" size={18} />)}
      {...content}
    />
  );
  if (!onPress) return <View style={styles.row}>{row}</View>;
  return (
    <Touchable
      role={role}
      disabled={isLoading}
      onPress={onPress}
      pressedScale={1}
      style={styles.row}
    >
      {row}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: 2 },
  row: { minHeight: 56, justifyContent: 'center', paddingVertical: 10 },
  spinner: { width: 22 },
});
