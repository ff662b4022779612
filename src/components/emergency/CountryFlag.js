import { StyleSheet } from 'react-native';
import { getCountryFlag } from '../../utils/countries.js';
import { Text } from '../base/Text.js';

/** Decorative: the country's name always stands beside it. */
export function CountryFlag({ countryIso2 }) {
  return (
    <Text aria-hidden maxFontSizeMultiplier={1} style={styles.flag}>
      {getCountryFlag(countryIso2)}
    </Text>
  );
}

const styles = StyleSheet.create({
  flag: { fontSize: 26, lineHeight: 34, flexShrink: 0 },
});
