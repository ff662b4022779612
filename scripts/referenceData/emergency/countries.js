import { feature } from '@rapideditor/country-coder';

const LONG_NAMES = new Intl.DisplayNames('en', { type: 'region' });
const SHORT_NAMES = new Intl.DisplayNames('en', { type: 'region', style: 'short' });

// Their long CLDR names carry a qualifier, as in "Hong Kong SAR China".
const SHORT_NAME_CODES = ['HK', 'MM', 'MO', 'PS'];

// Search terms that neither CLDR nor country-coder lists.
const EXTRA_ALIASES = {
  AE: ['UAE'],
  CD: ['DRC'],
  CI: ['Ivory Coast'],
  CV: ['Cabo Verde'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Great Britain', 'England', 'Scotland', 'Wales', 'Northern Ireland'],
  MM: ['Burma'],
  NL: ['Holland'],
  SZ: ['Swaziland'],
  US: ['USA', 'America'],
  VA: ['Holy See'],
};

/** Returns `[countryIso2, name, ...aliases]` rows, sorted by name. */
export function buildCountryRows(countryCodes) {
  return countryCodes
    .map((code) => {
      const name = (SHORT_NAME_CODES.includes(code) ? SHORT_NAMES : LONG_NAMES).of(code);
      const names = [name, feature(code).properties.nameEn, ...(EXTRA_ALIASES[code] ?? [])];
      return [code, ...new Set(names)];
    })
    .sort(([, firstName], [, secondName]) => firstName.localeCompare(secondName, 'en'));
}
