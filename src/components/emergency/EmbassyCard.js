import { StyleSheet } from 'react-native';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { colors } from '../../styles/tokens.js';
import { getCountryNameInSentence } from '../../utils/countries.js';
import { Button } from '../base/Button.js';
import { Card } from '../base/Card.js';
import { Column, Row } from '../base/Layout.js';
import { Text } from '../base/Text.js';
import { SourceNote } from './SourceNote.js';

function ActionButton(props) {
  return (
    <Button
      isCompact
      variant="secondary"
      iconColor={colors.brightAccent}
      style={styles.action}
      {...props}
    />
  );
}

function PhoneLine({ phone, note }) {
  return (
    <Text selectable style={styles.phone}>
      {phone}
      {Boolean(note) && <Text variant="caption"> · {note}</Text>}
    </Text>
  );
}

/** An embassy, a consulate or a hotline. `description` stands where an address would. */
export function EmbassyCard({ embassy, description, today }) {
  const { dialNumber, openMap } = useOpenLink();
  const { name, phone, phoneCountryIso2, afterHoursPhone, address, locality } = embassy;
  const mapQuery = address || embassy.coordinates;
  const whereabouts = description || address || locality;
  const fullName = locality ? `${name}, ${locality}` : name;
  const hasAfterHoursLine = Boolean(afterHoursPhone) && afterHoursPhone !== phone;
  const dialPhone = (number) => dialNumber(number.replaceAll(' ', ''));

  return (
    <Card>
      <Column>
        <Column gap={4}>
          <Text variant="strong">{name}</Text>
          {Boolean(whereabouts) && (
            <Text selectable color={colors.secondaryText}>
              {whereabouts}
            </Text>
          )}
          {Boolean(phone) && (
            <PhoneLine
              phone={phone}
              note={phoneCountryIso2 && `in ${getCountryNameInSentence(phoneCountryIso2)}`}
            />
          )}
          {hasAfterHoursLine && <PhoneLine phone={afterHoursPhone} note="after hours" />}
          {!phone && !hasAfterHoursLine && <Text variant="caption">No phone number listed</Text>}
        </Column>
        <Row gap={8} style={styles.actions}>
          {Boolean(phone) && (
            <ActionButton
              icon="call"
              title="Call"
              label={`Call ${fullName}`}
              onPress={() => dialPhone(phone)}
            />
          )}
          {Boolean(mapQuery) && (
            <ActionButton
              icon="navigate"
              title="Directions"
              label={`Directions to ${fullName}`}
              onPress={() => openMap(mapQuery)}
            />
          )}
          {hasAfterHoursLine && (
            <ActionButton
              icon="moon"
              title="Call after hours"
              label={`Call ${fullName} after hours`}
              onPress={() => dialPhone(afterHoursPhone)}
            />
          )}
        </Row>
        <SourceNote entry={embassy} today={today} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  phone: { fontVariant: ['tabular-nums'] },
  actions: { flexWrap: 'wrap' },
  action: { flexGrow: 1, minWidth: '45%' },
});
