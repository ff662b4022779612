// The publishers of the bundled data. An `attribution` is worded as its licence prescribes.
const CC_BY_URL = 'https://creativecommons.org/licenses/by/4.0/';

const LICENSES = {
  ogl: {
    name: 'Open Government Licence v3.0',
    url: 'https://www.nationalarchives.gov.uk/doc/open-government-licence/version/3/',
  },
  oglCanada: {
    name: 'Open Government Licence – Canada',
    url: 'https://open.canada.ca/en/open-government-licence-canada',
  },
  etalab: {
    name: 'Licence Ouverte 2.0',
    url: 'https://www.etalab.gouv.fr/licence-ouverte-open-licence/',
  },
  cc0: { name: 'CC0', url: 'https://creativecommons.org/publicdomain/zero/1.0/' },
  ccBy: { name: 'CC BY', url: CC_BY_URL },
  ccBy4: { name: 'CC BY 4.0', url: CC_BY_URL },
  ccBySa: { name: 'CC BY-SA 4.0', url: 'https://creativecommons.org/licenses/by-sa/4.0/' },
  odbl: { name: 'ODbL 1.0', url: 'https://opendatacommons.org/licenses/odbl/1-0/' },
  mit: { name: 'MIT License', url: 'https://opensource.org/license/mit' },
  isc: { name: 'ISC License', url: 'https://opensource.org/license/isc-license-txt' },
  apache: { name: 'Apache License 2.0', url: 'https://www.apache.org/licenses/LICENSE-2.0' },
  unicode: { name: 'Unicode License', url: 'https://www.unicode.org/license.txt' },
  publicDomain: { name: 'Public domain' },
};

export const DATA_SOURCE_GROUPS = [
  {
    title: 'Emergency numbers and embassies',
    sources: [
      {
        publisher: 'UK FCDO travel advice and GOV.UK',
        attribution:
          'Contains public sector information licensed under the Open Government Licence v3.0',
        license: LICENSES.ogl,
      },
      {
        publisher: 'Global Affairs Canada',
        attribution: 'Contains information licensed under the Open Government Licence – Canada',
        license: LICENSES.oglCanada,
      },
      {
        publisher: 'Smartraveller, Australia’s DFAT',
        attribution: '© Commonwealth of Australia',
        license: LICENSES.ccBy,
      },
      {
        publisher: 'SafeTravel, New Zealand’s MFAT',
        attribution: 'Crown copyright',
        license: LICENSES.ccBy,
      },
      { publisher: 'Dutch Ministry of Foreign Affairs', license: LICENSES.cc0 },
      { publisher: 'France Diplomatie', license: LICENSES.etalab },
      { publisher: 'US Department of State', license: LICENSES.publicDomain },
      {
        publisher: 'Wikipedia',
        attribution: 'Wikipedia contributors, “List of emergency telephone numbers”',
        license: LICENSES.ccBySa,
      },
      { publisher: 'Wikidata', license: LICENSES.cc0 },
      {
        publisher: 'OpenStreetMap',
        attribution: '© OpenStreetMap contributors',
        license: LICENSES.odbl,
      },
      { publisher: 'Google’s libphonenumber', license: LICENSES.apache },
    ],
    note: 'Consular hotlines are the ones that each foreign ministry publishes. Our embassy table drawn from OpenStreetMap is offered under the ODbL too.',
  },
  {
    title: 'Airports, airlines and stations',
    sources: [
      { publisher: 'OurAirports', license: LICENSES.publicDomain },
      { publisher: 'OpenTravelData', license: LICENSES.ccBy4 },
      {
        publisher: 'mwgg/Airports',
        attribution: 'Copyright (c) 2014 mwgg',
        license: LICENSES.mit,
      },
      { publisher: 'Trainline stations database', license: LICENSES.odbl },
    ],
    note: 'Our station table drawn from Trainline’s is offered under the ODbL too.',
  },
  {
    title: 'Countries and time zones',
    sources: [
      { publisher: 'Unicode CLDR', attribution: '© Unicode, Inc.', license: LICENSES.unicode },
      { publisher: 'country-coder', license: LICENSES.isc },
      { publisher: 'IANA Time Zone Database', license: LICENSES.publicDomain },
      { publisher: 'tz-lookup', license: LICENSES.cc0 },
    ],
  },
];
