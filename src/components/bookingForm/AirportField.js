import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getAirport } from '../../../functions/domain/airports.js';
import { partialBookingSchema } from '../../../functions/domain/bookingSchema.js';
import { colors, getTint, radii } from '../../styles/tokens.js';
import { searchAirports } from '../../utils/bookingForm/airportSearch.js';
import { getCountryName } from '../../utils/countries.js';
import { Icon } from '../base/Icon.js';
import { Row } from '../base/Layout.js';
import { Text } from '../base/Text.js';
import { Touchable } from '../base/Touchable.js';
import { Field, getControlStyle } from '../form/Field.js';
import { SearchSheet } from '../form/SearchList.js';

const ENDS = {
  fromIata: { label: 'From', title: 'Departure airport', zoneField: 'startTz' },
  toIata: { label: 'To', title: 'Arrival airport', zoneField: 'endTz' },
};

function toOption(iata) {
  const airport = getAirport(iata);
  return {
    value: iata,
    title: airport?.name ?? `Use the code ${iata}`,
    subtitle: airport
      ? [airport.city, getCountryName(airport.countryIso2)].filter(Boolean).join(', ')
      : 'We don’t know this airport, so check its time zone',
    leading: (
      <View style={styles.codeTile}>
        <Text color={colors.brightAccent} maxFontSizeMultiplier={1.2} style={styles.code}>
          {iata}
        </Text>
      </View>
    ),
  };
}

/** `query` as an airport code, in a list, if it has the form of one. */
function listTypedCode(query) {
  const content = { type: 'flight', title: query, details: { fromIata: query } };
  const { data } = partialBookingSchema.safeParse(content);
  return data ? [data.details.fromIata] : [];
}

function listTripAirportCodes(bookings) {
  return bookings.flatMap(({ details }) => [details.toIata, details.fromIata]).filter(Boolean);
}

export function AirportField({ form, name, warning }) {
  const [isOpen, setIsOpen] = useState(false);
  const { label, title, zoneField } = ENDS[name];
  const iata = form.completedValues[name];
  const { otherBookings } = form.context;
  const state = { error: form.errors[name]?.message, warning };

  const searchOptions = useCallback(
    (query) => {
      const codes = query
        ? [...searchAirports(query).map((airport) => airport.iata), ...listTypedCode(query)]
        : listTripAirportCodes(otherBookings);
      return [...new Set(codes)].map(toOption);
    },
    [otherBookings],
  );

  function selectAirport(code) {
    form.changeValue(name, code);
    if (getAirport(code)) form.changeValue(zoneField, null);
  }

  return (
    <Field label={label} {...state}>
      <Touchable
        label={`${title}: ${iata ?? 'not set'}`}
        onPress={() => setIsOpen(true)}
        pressedScale={0.985}
        style={[getControlStyle(state), styles.tile]}
      >
        <Row isSpread gap={4} style={styles.codeRow}>
          <Text
            variant={iata ? 'hero' : 'heading'}
            color={iata ? colors.text : colors.secondaryText}
          >
            {iata ?? 'Choose'}
          </Text>
          <Icon name="search" size={18} />
        </Row>
        <Text variant="caption" numberOfLines={1}>
          {iata ? (getAirport(iata)?.city ?? 'Unlisted airport') : 'City or code'}
        </Text>
      </Touchable>
      <SearchSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        placeholder="City, airport or code"
        emptyQueryText="Type a city like Lisbon, or a code like LIS."
        searchOptions={searchOptions}
        selectedValue={iata}
        onSelect={selectAirport}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  tile: { paddingTop: 8, paddingBottom: 11 },
  codeRow: { minHeight: 42 },
  codeTile: {
    width: 56,
    height: 40,
    borderRadius: radii.tile,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: getTint(colors.brightAccent),
  },
  code: { fontWeight: '800', letterSpacing: 0.5 },
});
