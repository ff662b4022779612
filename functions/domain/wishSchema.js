import { z } from 'zod';
import { defineOptional, defineOptionalText, defineRequiredText } from './fieldSchemas.js';
import { MAX_LENGTH } from './limits.js';

// Example: "https:" in "https://example.com" or "javascript:" in "javascript:alert(1)".
const URL_SCHEME = /^[a-z][a-z0-9+-]*:/i;
// Example: "https://example.com/tickets?day=2".
const WEB_URL = /^https?:\/\/[^\s/?#.@]+(\.[^\s/?#.@]+)+([/?#]\S*)?$/;

/** Lower-cases the scheme, and adds "https://" to a bare host such as "example.com". */
function normalizeUrl(text) {
  return URL_SCHEME.test(text)
    ? text.replace(URL_SCHEME, (scheme) => scheme.toLowerCase())
    : `https://${text}`;
}

/** The fields of a wishlist idea that its form edits. */
export const wishSchema = z.object({
  title: defineRequiredText(MAX_LENGTH.wishTitle, 'Give the idea a title'),
  note: defineOptionalText(MAX_LENGTH.wishNote),
  url: defineOptional(
    z
      .string()
      .trim()
      .overwrite(normalizeUrl)
      .max(MAX_LENGTH.url, 'That link is too long')
      .regex(WEB_URL, 'Enter a web link like https://example.com'),
  ),
});
