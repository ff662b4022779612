/** By the source ids of the input files. `date` is for inputs that carry no date of their own. */
export const SOURCES = {
  australia: { name: 'Australian DFAT', isGovernment: true },
  canada: { name: 'Global Affairs Canada', isGovernment: true },
  fcdo: { name: 'UK FCDO', isGovernment: true },
  france: { name: 'France Diplomatie', isGovernment: true },
  netherlands: { name: 'Dutch foreign ministry', isGovernment: true },
  new_zealand: { name: 'New Zealand MFAT', isGovernment: true },
  united_kingdom_2018: { name: 'GOV.UK', isGovernment: true },
  united_states: { name: 'US Department of State', isGovernment: true },
  openstreetmap: { name: '©\u00a0OpenStreetMap contributors', date: '2026-10-13' },
  wikidata: { name: 'Wikidata', date: '2024-08-30' },
  wikipedia: { name: 'Wikipedia', date: '2025-07-02' },
};
