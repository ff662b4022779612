import { z } from 'zod';
import { dateSchema } from './fieldSchemas.js';
import { getDaysBetween } from './time.js';

export const EMERGENCY_SERVICES = ['police', 'ambulance', 'fire'];

/** The embassy tables hold degrees times this factor, as integers: a precision of 11 m. */
export const COORDINATE_SCALE = 10_000;

const EMBASSY_KINDS = ['embassy', 'consulate', 'honorary', 'other'];
const MAX_CURRENT_AGE_DAYS = 5 * 365;

const countryCodeSchema = z.string().regex(/^[A-Z]{2}$/, 'Expected an upper-case ISO2 code');
const serviceNumberSchema = z.string().regex(/^\+?\d{2,15}$/, 'Expected a string of digits');
// Example: "+351 21 392 4000".
const phoneSchema = z
  .string()
  .regex(/^\+[1-9]( ?\d){6,14}$/, 'Expected "+", then digits and spaces');

const provenanceFields = {
  verifiedAt: dateSchema,
  /** True only for an entry that a government states or that several sources agree on. */
  isVerified: z.boolean(),
  sources: z.array(z.string().min(1)).min(1),
};

export const emergencyInfoSchema = z.strictObject({
  countryIso2: countryCodeSchema,
  general: serviceNumberSchema.optional(),
  police: serviceNumberSchema.optional(),
  ambulance: serviceNumberSchema.optional(),
  fire: serviceNumberSchema.optional(),
  hasLimitedCoverage: z.boolean().default(false),
  ...provenanceFields,
});

export const embassySchema = z.strictObject({
  countryIso2: countryCodeSchema,
  forNationality: countryCodeSchema,
  kind: z.enum(EMBASSY_KINDS).default('embassy'),
  name: z.string().min(1),
  phone: phoneSchema.optional(),
  afterHoursPhone: phoneSchema.optional(),
  address: z.string().min(1).optional(),
  ...provenanceFields,
});

function getLatestDate(entries) {
  return entries.reduce(
    (latest, { verifiedAt }) => (verifiedAt > latest ? verifiedAt : latest),
    '',
  );
}

/** Published entries replace all the bundled ones, unless the bundle has a later `verifiedAt`. */
export function selectNewerEntries(bundledEntries, publishedEntries = []) {
  const isPublishedNewer =
    publishedEntries.length > 0 && getLatestDate(publishedEntries) >= getLatestDate(bundledEntries);
  return isPublishedNewer ? publishedEntries : bundledEntries;
}

export function hasEmergencyNumber(info) {
  return Boolean(info) && ['general', ...EMERGENCY_SERVICES].some((service) => info[service]);
}

/** Whether an entry is undated, or too old on the date `today` to be relied on. */
export function isOutdated({ verifiedAt }, today) {
  return !verifiedAt || getDaysBetween(verifiedAt, today) > MAX_CURRENT_AGE_DAYS;
}

/** Offices in the country first, then those with a phone, then embassies before consulates. */
export function sortEmbassies(embassies) {
  const getSortKey = ({ phoneCountryIso2, phone, kind }) =>
    [phoneCountryIso2 ? 1 : 0, phone ? 0 : 1, EMBASSY_KINDS.indexOf(kind)].join('');
  return [...embassies].sort((first, second) =>
    getSortKey(first).localeCompare(getSortKey(second)),
  );
}
