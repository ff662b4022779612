const SNIFF_BYTE_COUNT = 1024;

// Content decides before name and media type, because many senders label every attachment
// application/octet-stream.
const KINDS_BY_SIGNATURE = [
  // Example: "\x89PNG".
  { kind: 'image', signature: /^(?:\xff\xd8\xff|\x89PNG)/ },
  // Example: "PK\x03\x04".
  { kind: 'archive', signature: /^PK\x03\x04/ },
  // Example: "%PDF-1.7".
  { kind: 'pdf', signature: /^(?:\xef\xbb\xbf)?\s*%PDF-/ },
  // Example: "BEGIN:VCALENDAR".
  { kind: 'calendar', signature: /^(?:\xef\xbb\xbf)?\s*BEGIN:VCALENDAR/i },
];

const KINDS_BY_LABEL = [
  { kind: 'mail', mimeType: 'message/rfc822', extensions: ['.eml'] },
  { kind: 'pdf', mimeType: 'application/pdf', extensions: ['.pdf'] },
  { kind: 'html', mimeType: 'text/html', extensions: ['.html', '.htm'] },
  { kind: 'text', mimeType: 'text/plain', extensions: ['.txt'] },
];

/** Returns 'image', 'archive', 'pdf', 'calendar', 'mail', 'html' or 'text', or undefined. */
export function detectFileKind({ content, mimeType, filename }) {
  const head = Buffer.from(content.subarray(0, SNIFF_BYTE_COUNT)).toString('latin1');
  const hasExtension = (extension) => filename?.toLowerCase().endsWith(extension);
  const match =
    KINDS_BY_SIGNATURE.find(({ signature }) => signature.test(head)) ??
    KINDS_BY_LABEL.find(
      (label) => label.mimeType === mimeType || label.extensions.some(hasExtension),
    );
  return match?.kind;
}
