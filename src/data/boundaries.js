import { iso1A2Code } from '@rapideditor/country-coder';

// Ceuta and Melilla have a reserved code of their own, and Spain's emergency services.
const COUNTRY_BY_RESERVED_CODE = { EA: 'ES' };

/** The ISO2 code of the country or territory at a position, or null. It makes no network call. */
export function findCountryAt({ latitude, longitude }) {
  const code = iso1A2Code([longitude, latitude], { level: 'territory' });
  return COUNTRY_BY_RESERVED_CODE[code] ?? code;
}
