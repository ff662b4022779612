import { StyleSheet } from 'react-native';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { colors, MIN_TARGET_SIZE } from '../../styles/tokens.js';
import { Icon } from '../base/Icon.js';
import { Column, Row } from '../base/Layout.js';
import { Text } from '../base/Text.js';
import { Touchable } from '../base/Touchable.js';

/** An address under its `caption`, which opens in the maps app. */
export function AddressLink({ caption, address }) {
  const { openMap } = useOpenLink();
  return (
    <Touchable
      label={`Open ${address} in maps`}
      pressedScale={0.985}
      onPress={() => openMap(address)}
    >
      <Row style={styles.row}>
        <Column isFlexible gap={1}>
          <Text variant="caption">{caption}</Text>
          <Text>{address}</Text>
        </Column>
        <Icon name="navigate" color={colors.brightAccent} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET_SIZE },
});
