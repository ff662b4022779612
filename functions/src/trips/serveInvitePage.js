import { createHash } from 'node:crypto';
import { PAGE_STYLE, renderInvalidInvitePage, renderInvitePage } from './invitePageHtml.js';
import { findInvitedTrip } from './invites.js';

// Example: "/join/9f86d081884c7d659a2feaa0c55ad015".
const INVITE_PATH = /^\/join\/([^/]+)\/?$/;

const STYLE_DIGEST = createHash('sha256').update(PAGE_STYLE).digest('base64');

// The URL holds the invite token, so it must not reach a cache, a search index or a Referer header.
const PAGE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': `default-src 'none'; style-src 'sha256-${STYLE_DIGEST}'; frame-ancestors 'none'`,
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};

function buildAppleAssociation({ appleAppId }) {
  const details = appleAppId ? [{ appIDs: [appleAppId], components: [{ '/': '/join/*' }] }] : [];
  return { applinks: { details } };
}

function buildAndroidAssetLinks({ androidPackage, androidCertificateFingerprints }) {
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: androidPackage,
        sha256_cert_fingerprints: androidCertificateFingerprints,
      },
    },
  ];
}

const APP_LINK_FILES = new Map([
  ['/.well-known/apple-app-site-association', buildAppleAssociation],
  ['/.well-known/assetlinks.json', buildAndroidAssetLinks],
]);

/** Answers an invite link opened without the app, and the two files that verify app links. */
export async function serveInvitePage({ firestore, config: { appLinks } }, request, response) {
  if (!['GET', 'HEAD'].includes(request.method)) {
    response.set('Allow', 'GET, HEAD').sendStatus(405);
    return;
  }
  const buildAppLinkFile = APP_LINK_FILES.get(request.path);
  if (buildAppLinkFile) {
    response.set('Cache-Control', 'public, max-age=3600').json(buildAppLinkFile(appLinks));
    return;
  }
  const inviteToken = INVITE_PATH.exec(request.path)?.[1] ?? '';
  const trip = await findInvitedTrip(firestore, inviteToken);
  response.set(PAGE_HEADERS);
  if (trip) response.send(renderInvitePage({ trip, inviteToken, appLinks }));
  else response.status(404).send(renderInvalidInvitePage({ appLinks }));
}
