import { StyleSheet } from 'react-native';
import { colors } from '../../styles/tokens.js';
import { getCountryName } from '../../utils/countries.js';
import { ListRow } from '../base/ListRow.js';
import { Text } from '../base/Text.js';
import { CountryFlag } from './CountryFlag.js';

const SUBTITLE_BY_STATUS = {
  locating: 'Checking your location…',
  located: 'From your location',
  chosen: 'Chosen by you',
  denied: 'Last viewed',
  unavailable: 'Last viewed',
};

/** The shown country and how it was found. Without a country yet, it offers the picker. */
export function CountryCard({ countryIso2, status, onPress }) {
  const trailing = (
    <Text color={colors.brightAccent} style={styles.action}>
      {countryIso2 ? 'Change' : 'Choose'}
    </Text>
  );
  if (!countryIso2) {
    return (
      <ListRow
        icon="navigate"
        title="Finding your country…"
        subtitle="Your location stays on this phone"
        label="Finding your country. Choose it yourself"
        trailing={trailing}
        onPress={onPress}
      />
    );
  }
  const name = getCountryName(countryIso2);
  return (
    <ListRow
      leading={<CountryFlag countryIso2={countryIso2} />}
      title={name}
      subtitle={SUBTITLE_BY_STATUS[status]}
      label={`${name}, ${SUBTITLE_BY_STATUS[status]}. Change country`}
      trailing={trailing}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  action: { fontWeight: '700', flexShrink: 0 },
});
