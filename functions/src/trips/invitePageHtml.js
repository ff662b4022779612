import { escape } from 'html-escaper';
import { formatDateRange } from '../../domain/format.js';
import { formatCount } from '../../domain/text.js';
import { getDaysBetween } from '../../domain/time.js';

export const PAGE_STYLE = `
* { box-sizing: border-box; margin: 0; }
body {
  display: grid; place-items: center; min-height: 100dvh; padding: 32px 16px;
  background: radial-gradient(90% 45% at 50% 0, #c9a84c2e, transparent) no-repeat #0a0a0f;
  color: #f0efe8; font: 500 16px/1.45 system-ui, sans-serif; overflow-wrap: anywhere;
}
main { display: grid; gap: 20px; width: 100%; max-width: 400px; }
.brand { font-size: 26px; font-weight: 800; letter-spacing: -0.03em; text-align: center; }
.brand span { color: #e8c76b; }
.card {
  padding: 28px 24px 24px; border: 1px solid #ffffff21; border-radius: 20px;
  background: linear-gradient(#1c1c26, #13131a);
}
.label, dt { font-size: 12px; font-weight: 700; letter-spacing: 0.1em; text-transform: uppercase; }
.label { color: #e8c76b; }
h1 {
  margin: 8px 0; font-size: clamp(26px, 8.5vw, 34px); font-weight: 800; line-height: 1.12;
  letter-spacing: -0.03em;
}
dl {
  display: flex; flex-wrap: wrap; justify-content: space-between; gap: 16px 24px;
  margin-top: 24px; padding-top: 20px; border-top: 1px dashed #ffffff33;
}
dt, .secondary, .hint { color: #9997a0; }
dd { margin-top: 2px; font-weight: 600; }
.hint { padding: 0 12px; font-size: 14px; text-align: center; }
.stores { display: flex; flex-wrap: wrap; gap: 12px; }
.button {
  flex: 1 1 130px; padding: 15px 16px; border: 1px solid #ffffff21; border-radius: 999px;
  background: #242432; color: inherit; font-weight: 700; text-align: center; text-decoration: none;
}
.button.primary { border: 0; background: linear-gradient(90deg, #c9a84c, #e8c76b); color: #000; }
.button:active { transform: scale(0.97); }
.button:focus-visible { outline: 2px solid #f0efe8; outline-offset: 3px; }
`;

/** `title` and `description` are text; `body` is HTML. */
function renderDocument({ title, description, body }) {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="dark">
<meta name="theme-color" content="#0a0a0f">
<meta property="og:site_name" content="Fellowfare">
<meta property="og:title" content="${escape(title)}">
<meta property="og:description" content="${escape(description)}">
<title>${escape(title)} · Fellowfare</title>
<style>${PAGE_STYLE}</style>
</head>
<body><main>
<p class="brand">Fellow<span>fare</span></p>
${body}
</main></body>
</html>`;
}

function renderStoreLinks({ appStoreUrl, playStoreUrl }) {
  const links = [
    ['App Store', appStoreUrl],
    ['Google Play', playStoreUrl],
  ]
    .filter(([, url]) => url)
    .map(([label, url]) => `<a class="button" href="${escape(url)}">${label}</a>`);
  return links.length ? `<div class="stores">${links.join('')}</div>` : '';
}

function renderFacts({ startDate, endDate, memberCount }) {
  const nightCount = startDate && endDate ? getDaysBetween(startDate, endDate) : 0;
  return [
    ['When', formatDateRange(startDate, endDate)],
    ...(nightCount ? [['Nights', String(nightCount)]] : []),
    ['Going', formatCount(memberCount, 'person', 'people')],
  ]
    .map(([label, value]) => `<div><dt>${label}</dt><dd>${escape(value)}</dd></div>`)
    .join('');
}

/** `trip` is the result of `findInvitedTrip`. */
export function renderInvitePage({ trip, inviteToken, appLinks }) {
  return renderDocument({
    title: `Join ${trip.name}`,
    description: `${trip.organizerName} invited you to plan this trip together.`,
    body: `<section class="card">
<p class="label">You’re invited</p>
<h1 dir="auto">${escape(trip.name)}</h1>
<p class="secondary">Organized by <bdi>${escape(trip.organizerName)}</bdi></p>
<dl>${renderFacts(trip)}</dl>
</section>
<a class="button primary" href="fellowfare://join/${escape(inviteToken)}">Open in Fellowfare</a>
<p class="hint">New here? Install Fellowfare on your phone, then open this link again. Joining is free.</p>
${renderStoreLinks(appLinks)}`,
  });
}

export function renderInvalidInvitePage({ appLinks }) {
  const title = 'This invite is no longer valid.';
  const description = 'Ask the trip’s organizer to send you a new link.';
  return renderDocument({
    title,
    description,
    body: `<section class="card">
<p class="label">Invite</p>
<h1>${title}</h1>
<p class="secondary">${description}</p>
</section>
${renderStoreLinks(appLinks)}`,
  });
}
