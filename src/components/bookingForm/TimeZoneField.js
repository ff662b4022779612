import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ENDPOINT_NAMES } from '../../../functions/domain/bookingText.js';
import { colors, MIN_TARGET_SIZE } from '../../styles/tokens.js';
import { getReferenceInstant, listTripTimeZones } from '../../utils/bookingForm/suggestions.js';
import {
  describeTimeZone,
  getZoneCity,
  searchTimeZones,
} from '../../utils/bookingForm/timeZoneSearch.js';
import { getCountryFlag } from '../../utils/countries.js';
import { Icon } from '../base/Icon.js';
import { Column, Row } from '../base/Layout.js';
import { Text } from '../base/Text.js';
import { Touchable } from '../base/Touchable.js';
import { Field } from '../form/Field.js';
import { SearchSheet } from '../form/SearchList.js';

function describeSource({ source, placeName }, endNames) {
  return {
    place: `Set from ${placeName}`,
    start: `Same as ${endNames.start.toLowerCase()}`,
    end: `Same as ${endNames.end.toLowerCase()}`,
    trip: 'Suggested from your nearest booking',
    device: 'Suggested from your phone',
  }[source];
}

function toOption({ timeZone, placeName, countryIso2 }, instant) {
  return {
    value: timeZone,
    title: placeName ?? getZoneCity(timeZone),
    subtitle: describeTimeZone(timeZone, instant),
    leading: countryIso2 ? (
      <Text aria-hidden variant="title">
        {getCountryFlag(countryIso2)}
      </Text>
    ) : (
      <Icon name="globe-outline" size={24} />
    ),
  };
}

/** A line under a date and time that shows their zone, where it came from, and a way to change it. */
export function TimeZoneField({ form, name, warning }) {
  const [isOpen, setIsOpen] = useState(false);
  const { completedValues, context } = form;
  const { type, zones } = completedValues;
  const { timeZone } = zones[name];
  const endName = ENDPOINT_NAMES[type][name === 'startTz' ? 'start' : 'end'];
  const title = type === 'hotel' ? 'Time zone' : `${endName} time zone`;
  const instant = getReferenceInstant(completedValues, context);
  const text = timeZone ? describeTimeZone(timeZone, instant) : 'Time zone not set';
  const sourceText = describeSource(zones[name], ENDPOINT_NAMES[type]);

  const searchOptions = useCallback(
    (query) => {
      const familiarZones = new Set([
        timeZone,
        ...listTripTimeZones(context),
        context.deviceTimeZone,
      ]);
      const results = query
        ? searchTimeZones(query)
        : [...familiarZones].filter(Boolean).map((zone) => ({ timeZone: zone }));
      return results.map((result) => toOption(result, instant));
    },
    [timeZone, context, instant],
  );

  return (
    <Field error={form.errors[name]?.message} warning={warning}>
      <Touchable
        label={`${title}: ${timeZone ? text : 'not set'}`}
        onPress={() => setIsOpen(true)}
        pressedScale={1}
        style={styles.target}
      >
        <Row gap={8}>
          <Icon name="globe-outline" size={17} color={timeZone ? undefined : colors.warning} />
          <Column isFlexible gap={0}>
            <Text color={timeZone ? colors.text : colors.warning}>{text}</Text>
            {sourceText && <Text variant="caption">{sourceText}</Text>}
          </Column>
          <Text color={colors.brightAccent} style={styles.action}>
            {timeZone ? 'Change' : 'Choose'}
          </Text>
        </Row>
      </Touchable>
      <SearchSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        placeholder="City or country"
        searchOptions={searchOptions}
        selectedValue={timeZone}
        onSelect={(zone) => form.changeValue(name, zone)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: 4 },
  action: { fontWeight: '700' },
});
