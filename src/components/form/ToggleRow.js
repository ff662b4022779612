import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { colors } from '../../styles/tokens.js';
import { RowContent } from '../base/ListRow.js';
import { Touchable } from '../base/Touchable.js';

/** A setting with a switch, for use inside a Card. The whole row is the target. */
export function ToggleRow({ title, subtitle, value, onChange }) {
  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch value={value} color={colors.accent} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      label={title}
      aria-checked={value}
      onPress={() => onChange(!value)}
      pressedScale={1}
      style={styles.row}
    >
      <RowContent title={title} subtitle={subtitle} trailing={indicator} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, justifyContent: 'center', paddingVertical: 10 },
  indicator: { pointerEvents: 'none' },
});
