import { authenticate } from 'mailauth';

const MAX_ADDRESS_LENGTH = 254;

function isSpfAligned({ spf, dmarc }, fromDomain) {
  if (spf.status.result !== 'pass') return false;
  // mailauth reports SPF alignment only for a domain that publishes a DMARC record.
  const isWithinFromDomain = `.${spf.domain.toLowerCase()}`.endsWith(`.${fromDomain}`);
  return isWithinFromDomain || Boolean(dmarc?.alignment?.spf.result);
}

/** A signature that leaves part of the body uncovered (`l=`) would admit appended content. */
function isDkimAligned({ dkim }) {
  return dkim.results.some(
    ({ status }) => status.result === 'pass' && status.aligned && !status.underSized,
  );
}

/**
 * Checks SPF and DKIM. `isAuthenticated` is true if the mail has one From address and either check
 * passes for its domain. `isInconclusive` is true if a DNS failure may have prevented that.
 */
export async function authenticateSender(rawMail, session, { domain, resolver }) {
  const result = await authenticate(rawMail, {
    ip: session.remoteAddress,
    helo: session.hostNameAppearsAs,
    sender: session.envelope.mailFrom.address,
    mta: domain,
    resolver,
    disableArc: true,
    disableBimi: true,
  });
  const { headerFrom, headers, results: signatures } = result.dkim;
  const fromAddress = headerFrom[0]?.toLowerCase().slice(0, MAX_ADDRESS_LENGTH) ?? null;
  const isAuthenticated =
    headerFrom.length === 1 &&
    (isDkimAligned(result) || isSpfAligned(result, fromAddress.split('@').at(-1)));
  const hasDnsFailure = [result.spf, ...signatures].some(
    ({ status }) => status.result === 'temperror',
  );
  return {
    fromAddress,
    isAuthenticated,
    isInconclusive: !isAuthenticated && hasDnsFailure,
    headers: headers?.parsed ?? [],
  };
}
