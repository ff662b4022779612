import { StyleSheet, View } from 'react-native';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { colors, getTint, gradients, radii } from '../../styles/tokens.js';
import { Card } from '../base/Card.js';
import { Icon, IconTile } from '../base/Icon.js';
import { Column, Row } from '../base/Layout.js';
import { Text } from '../base/Text.js';

const SERVICE_STYLES = {
  police: { label: 'Police', icon: 'shield', color: colors.info },
  ambulance: { label: 'Ambulance', icon: 'medkit', color: colors.success },
  fire: { label: 'Fire', icon: 'flame', color: colors.warning },
};

/** Spaces the digits, so that a screen reader says "one one two". */
function useCallProps(serviceName, number) {
  const { dialNumber } = useOpenLink();
  return (
    number && {
      label: `Call ${serviceName.toLowerCase()}, ${[...number].join(' ')}`,
      onPress: () => dialNumber(number),
    }
  );
}

function CallBadge({ size }) {
  return (
    <View style={[styles.callBadge, { width: size, height: size }]}>
      <Icon name="call" size={size * 0.45} color={colors.white} />
    </View>
  );
}

function PhoneNumber({ style, ...props }) {
  return <Text numberOfLines={1} adjustsFontSizeToFit style={[styles.number, style]} {...props} />;
}

export function GeneralNumberCard({ number }) {
  return (
    <Card
      isDiagonal
      gradient={gradients.dangerCard}
      style={styles.generalCard}
      {...useCallProps('General emergency', number)}
    >
      <Row>
        <Column isFlexible gap={0}>
          <Text variant="label" color={colors.text}>
            General emergency
          </Text>
          <PhoneNumber variant="hero" style={styles.generalNumber}>
            {number}
          </PhoneNumber>
        </Column>
        <CallBadge size={60} />
      </Row>
    </Card>
  );
}

/** One of three side by side, under the general number. */
export function ServiceTile({ service, number }) {
  const { label, icon, color } = SERVICE_STYLES[service];
  return (
    <Column isFlexible>
      <Card style={styles.tile} containerStyle={styles.grow} {...useCallProps(label, number)}>
        <Icon name={icon} color={color} />
        {number ? (
          <PhoneNumber variant="title">{number}</PhoneNumber>
        ) : (
          <Text variant="caption">No verified number</Text>
        )}
        <Text variant="caption" numberOfLines={1} adjustsFontSizeToFit>
          {label}
        </Text>
      </Card>
    </Column>
  );
}

/** A full-width card, for a country with no general number. */
export function ServiceRow({ service, number }) {
  const { label, icon, color } = SERVICE_STYLES[service];
  return (
    <Card style={styles.row} {...useCallProps(label, number)}>
      <Row gap={14}>
        <IconTile name={icon} color={color} size={48} />
        <Column isFlexible gap={number ? 0 : 4}>
          <Text variant="label">{label}</Text>
          {number ? (
            <PhoneNumber variant="hero">{number}</PhoneNumber>
          ) : (
            <Text variant="strong">No verified number</Text>
          )}
        </Column>
        {Boolean(number) && <CallBadge size={48} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  number: { fontVariant: ['tabular-nums'], letterSpacing: 0 },
  generalCard: { paddingHorizontal: 20, borderColor: getTint(colors.danger, 0.25) },
  generalNumber: { fontSize: 54 },
  callBadge: {
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.danger,
  },
  grow: { flexGrow: 1 },
  tile: { flexGrow: 1, justifyContent: 'space-between', gap: 4, paddingLeft: 12, paddingRight: 4 },
  row: { paddingVertical: 12 },
});
