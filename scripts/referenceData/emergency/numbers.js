// The selection rule is described in docs/emergency-data.md.
import { EMERGENCY_SERVICES } from '../../../functions/domain/emergency.js';
import { SOURCES } from './sources.js';

const MIN_GENERAL_SOURCE_COUNT = 3;

// Example: "Emergency numbers are unreliable in Malawi."
const COVERAGE_WARNING =
  /unreliable|unlikely to respond|no central(i[sz]ed)? number|not have full coverage/i;

function getAgreedCandidate({ status, candidates }) {
  return status === 'unanimous' || status === 'majority' ? candidates[0] : undefined;
}

function selectServiceCandidate(service, general) {
  const singleCandidate = service.status === 'single_source' ? service.candidates[0] : undefined;
  return (
    getAgreedCandidate(service) ??
    [getAgreedCandidate(general), singleCandidate].find((candidate) => candidate?.in_libphonenumber)
  );
}

/** Only the sources that name a general number vote on it, so their agreement needs support. */
function selectGeneralCandidate(general, serviceCandidates) {
  const candidate = getAgreedCandidate(general);
  if (!candidate) return undefined;
  const isSupported =
    candidate.in_libphonenumber ||
    candidate.sources.length >= MIN_GENERAL_SOURCE_COUNT ||
    serviceCandidates.every((service) => service?.number === candidate.number);
  return isSupported ? candidate : undefined;
}

function isCandidateVerified({ sources }) {
  return sources.length > 1 || Boolean(SOURCES[sources[0]].isGovernment);
}

/**
 * Returns one country's EmergencyInfo, or null if no number passes the rule.
 *
 * @param votes the `status` and `candidates` of each service and of `general`
 * @param pagesBySource each source's `text` and `page_updated`
 */
export function buildEmergencyInfo(countryIso2, votes, pagesBySource) {
  const services = EMERGENCY_SERVICES.map((service) => [
    service,
    selectServiceCandidate(votes[service], votes.general),
  ]);
  const general = selectGeneralCandidate(
    votes.general,
    services.map(([, candidate]) => candidate),
  );
  const selections = [['general', general], ...services].filter(([, candidate]) => candidate);
  if (selections.length === 0) return null;

  const candidates = selections.map(([, candidate]) => candidate);
  const getSourceDate = (id) => pagesBySource[id].page_updated ?? SOURCES[id].date;
  const getLatestDate = ({ sources }) => sources.map(getSourceDate).sort().at(-1);
  const sourceIds = new Set(candidates.flatMap(({ sources }) => sources));
  return {
    countryIso2,
    ...Object.fromEntries(selections.map(([field, { number }]) => [field, number])),
    // The date on or after which every number was last stated by a source.
    verifiedAt: candidates.map(getLatestDate).sort()[0],
    isVerified: candidates.every(isCandidateVerified),
    hasLimitedCoverage: Object.values(pagesBySource).some(({ text = '' }) =>
      COVERAGE_WARNING.test(text),
    ),
    sources: [...sourceIds].map((id) => SOURCES[id].name),
  };
}
