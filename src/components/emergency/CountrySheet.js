import { getCountryName, searchCountries } from '../../utils/countries.js';
import { SearchList, SearchSheet } from '../form/SearchList.js';
import { CountryFlag } from './CountryFlag.js';

const SEARCH_PROPS = {
  placeholder: 'Search countries',
  searchOptions: (query) =>
    searchCountries(query).map((countryIso2) => ({
      value: countryIso2,
      title: getCountryName(countryIso2),
      leading: <CountryFlag countryIso2={countryIso2} />,
    })),
};

/** Every country, searchable. `onSelect` receives an ISO2 code. */
export function CountryList(props) {
  return <SearchList {...SEARCH_PROPS} {...props} />;
}

/** A CountryList in a sheet. Takes `isOpen`, `title`, `selectedValue`, `onSelect` and `onClose`. */
export function CountrySheet(props) {
  return <SearchSheet {...SEARCH_PROPS} {...props} />;
}
